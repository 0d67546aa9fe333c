import { contract } from '@fieldday/core';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { api } from '@/data/api';
import { AnalysisView } from '@/features/analysis';
import { TodayView } from '@/features/my-coach';
import { PlanView } from '@/features/plan';
import { saveFile } from '@/platform/files';
import { MenuButton } from '@/ui/menu';
import { Screen } from '@/ui/screen';
import { TabStrip, useTabParam } from '@/ui/tab-strip';
import { useAction } from '@/ui/use-action';
import { LogView } from './log-view';

const VIEWS = { log: 'Log', today: 'Today', plan: 'Plan', analysis: 'Analysis' };

export type ActivityTabParams = { view?: keyof typeof VIEWS; activity?: string | undefined } | undefined;

export function ActivityTab({ route: { params } }: StaticScreenProps<ActivityTabParams>): ReactNode {
  const navigation = useNavigation();
  const [view, setView] = useTabParam('view', VIEWS);
  const download = useAction(async () => saveFile('activities.csv', await api(contract.activities.csv)));
  return (
    <Screen
      tab
      title="Activity"
      actions={
        <MenuButton
          title="Training options"
          color="onBoard"
          items={[
            {
              icon: 'tray-arrow-down',
              title: 'Import activities',
              onPress: () => navigation.navigate('Import'),
            },
            { icon: 'dumbbell', title: 'Log a workout', onPress: () => navigation.navigate('Workout') },
            { icon: 'shoe-sneaker', title: 'Gear', onPress: () => navigation.navigate('Gear') },
            {
              icon: 'watch',
              title: 'Health, zones and privacy',
              onPress: () => navigation.navigate('TrainingSettings'),
            },
            { icon: 'download', title: 'Export the list as CSV', onPress: download.run },
          ]}
        />
      }
    >
      <TabStrip label="Activity views" options={VIEWS} value={view} onChange={setView} />
      {view === 'log' && (
        <LogView
          selectedId={params?.activity}
          onSelect={(activity) => navigation.setParams({ activity } as never)}
        />
      )}
      {view === 'today' && <TodayView />}
      {view === 'plan' && <PlanView />}
      {view === 'analysis' && <AnalysisView />}
    </Screen>
  );
}
