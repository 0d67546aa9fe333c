import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  ActivityActions,
  ActivityList,
  ActivityView,
  DuplicatesNotice,
  LatestReceipt,
  useLatestActivity,
} from '@/features/activities';
import { HealthBanner, HealthSummary, syncQuietly } from '@/features/health';
import { RecordButton } from '@/features/recording';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Beside, Footer } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { useWide } from '@/ui/theme';

interface Props {
  selectedId: string | undefined;
  onSelect(id: string | undefined): void;
}

export function LogView({ selectedId, onSelect }: Props): ReactNode {
  const navigation = useNavigation();
  const isWide = useWide();
  const latestId = useLatestActivity()?.id;
  const shownId = isWide ? (selectedId ?? latestId) : undefined;
  return (
    <Beside
      detail={
        shownId ? (
          <ActivityView
            id={shownId}
            actions={<ActivityActions id={shownId} onDeleted={() => onSelect(undefined)} />}
          />
        ) : (
          <Empty
            icon="chart-timeline-variant"
            title="Your training"
            text="Routes, splits and charts show here."
          />
        )
      }
    >
      <ActivityList
        selectedId={shownId}
        onOpen={(id) => (isWide ? onSelect(id) : navigation.navigate('ActivityDetail', { id }))}
        onRefresh={syncQuietly}
        header={
          <Column gap="s" style={{ marginBottom: 8 }}>
            <LatestReceipt besideId={shownId} />
            <HealthSummary />
            <HealthBanner />
            <DuplicatesNotice />
          </Column>
        }
        empty={
          <Empty
            title="No activities yet"
            text="Record one, add one by hand, or bring your history from a watch or Strava."
          >
            <Button
              icon="tray-arrow-down"
              label="Import activities"
              onPress={() => navigation.navigate('Import')}
            />
          </Empty>
        }
      />
      <Footer>
        <Row wrap>
          <Button label="Add manually" onPress={() => navigation.navigate('NewActivity')} grow />
          <RecordButton />
        </Row>
      </Footer>
    </Beside>
  );
}
