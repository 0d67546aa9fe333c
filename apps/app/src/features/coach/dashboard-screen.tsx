import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PlanGate, usePlanAccess } from '@/features/billing';
import { LibraryView } from '@/features/exercises';
import { IconButton } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { TabStrip, useTabParam } from '@/ui/tab-strip';
import { ClientsView } from './clients-view';
import { ProgrammesView, TrainingsView } from './shelves';

const VIEWS = {
  clients: 'Clients',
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
          <>
            <IconButton
              icon="hand-back-right"
              label="What people nearby wish for"
              color="onBoard"
              onPress={() => navigation.navigate('Demand')}
            />
            <IconButton
              icon="map-marker-account"
              label="Your coach profile"
              color="onBoard"
              onPress={() => navigation.navigate('CoachProfile')}
            />
          </>
        )
      }
    >
      {hasPlan && <TabStrip label="Coach views" options={VIEWS} value={view} onChange={setView} />}
      <PlanGate plan="pro">
        {view === 'clients' && <ClientsView />}
        {view === 'trainings' && <TrainingsView />}
        {view === 'programmes' && <ProgrammesView />}
        {view === 'exercises' && <LibraryView />}
      </PlanGate>
    </Screen>
  );
}
