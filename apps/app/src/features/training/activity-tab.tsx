import { contract } from '@fieldday/core';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { api } from '@/data/api';
import { AnalysisView } from '@/features/analysis';
import { PlanView } from '@/features/plan';
import { saveFile } from '@/platform/files';
import { MenuButton } from '@/ui/menu';
import { Screen } from '@/ui/screen';
import { TabStrip } from '@/ui/tab-strip';
import { useAction } from '@/ui/use-action';
import { LogView } from './log-view';

const VIEWS = { log: 'Log', plan: 'Plan', analysis: 'Analysis' };

export type ActivityTabParams = { view?: keyof typeof VIEWS; activity?: string | undefined } | undefined;

export function ActivityTab({ route: { params } }: StaticScreenProps<ActivityTabParams>): ReactNode {
  const navigation = useNavigation();
  const view = params?.view && params.view in VIEWS ? params.view : 'log';
  const show = (changes: ActivityTabParams): void => navigation.setParams(changes as never);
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
      <TabStrip label="Activity views" options={VIEWS} value={view} onChange={(view) => show({ view })} />
      {view === 'log' && (
        <LogView selectedId={params?.activity} onSelect={(activity) => show({ activity })} />
      )}
      {view === 'plan' && <PlanView />}
      {view === 'analysis' && <AnalysisView />}
    </Screen>
  );
}
