import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PlanGate, usePlanAccess } from '@/features/billing';
import { LibraryView } from '@/features/exercises';
import { MenuButton } from '@/ui/menu';
import { Screen } from '@/ui/screen';
import { TabStrip, useTabParam } from '@/ui/tab-strip';
import { ClientsView } from './clients-view';
import { ProgrammesView } from './programmes-view';
import { TrainingsView } from './trainings-view';
import { WeekReview } from './week-review';

const VIEWS = {
  clients: 'Clients',
  week: 'Week',
  trainings: 'Trainings',
  programmes: 'Programmes',
  exercises: 'Exercises',
};

export function CoachScreen(): ReactNode {
  const navigation = useNavigation();
  const [view, setView] = useTabParam('view', VIEWS);
  const hasPlan = usePlanAccess('pro') !== 'none';
  return (
    <Screen
      title="Coach dashboard"
      actions={
        hasPlan && (
          <MenuButton
            title="Coach options"
            color="onBoard"
            items={[
              {
                icon: 'map-marker-account',
                title: 'Your coach profile and pin',
                onPress: () => navigation.navigate('CoachProfile'),
              },
              {
                icon: 'hand-back-right',
                title: 'What people nearby wish for',
                onPress: () => navigation.navigate('Demand'),
              },
              {
                icon: 'star-outline',
                title: 'Your plan',
                onPress: () => navigation.navigate('Paywall', { plan: 'pro' }),
              },
            ]}
          />
        )
      }
    >
      {hasPlan && <TabStrip label="Coach views" options={VIEWS} value={view} onChange={setView} />}
      <PlanGate plan="pro">
        {view === 'clients' && <ClientsView />}
        {view === 'week' && <WeekReview />}
        {view === 'trainings' && <TrainingsView />}
        {view === 'programmes' && <ProgrammesView />}
        {view === 'exercises' && <LibraryView />}
      </PlanGate>
    </Screen>
  );
}
