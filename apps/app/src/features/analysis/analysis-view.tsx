import { addDays, contract, SPORT_NAMES, type Sport } from '@fieldday/core';
import { keepPreviousData } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { KEPT } from '@/data/query-client';
import { useRead } from '@/data/reads';
import { refreshTraining } from '@/data/training';
import { Chip } from '@/ui/choices';
import { Panels } from '@/ui/panels';
import { SportTile } from '@/ui/sports';
import { useWide } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';
import { useFormat } from '@/ui/use-format';
import { BodyWeight } from './body-weight';
import { Condition } from './condition';
import { ExerciseRecords } from './exercises';
import { Goals } from './goals';
import { HeatMap } from './heat-map';
import { RecordList } from './records';
import { Volume } from './volume';
import { Years } from './years';

const { analysis } = contract;

/** 53 weeks for the calendar. */
const HISTORY_DAYS = 371;
const RESTING_DAYS = 14;

/** One's own, or with `userId` a client's. */
export function AnalysisView({ userId }: { userId?: string }): ReactNode {
  const today = useFormat().today();
  const isWide = useWide();
  const [sport, setSport] = useState<Sport | null>(null);
  const span = { from: addDays(today, -HISTORY_DAYS), to: today };
  const history = useRead(analysis.totals, { query: { userId, ...span } }).data?.items;
  const records = useRead(
    analysis.records,
    { query: { userId, sport: sport ?? undefined } },
    { placeholderData: keepPreviousData },
  ).data;
  const exercises =
    useRead(contract.workouts.progress, { query: { userId } }, userId ? {} : KEPT).data?.items ?? [];
  const years =
    useRead(
      analysis.years,
      { query: { userId, sport: sport ?? undefined } },
      { placeholderData: keepPreviousData },
    ).data?.items ?? [];
  const allTime = years.length > 0 && <Years years={years} sport={sport} />;
  // After an import of old files, the latest weeks have nothing to show for it.
  const isResting = history?.every(({ day }) => day < addDays(today, -RESTING_DAYS));
  const sports = records?.sports ?? [];
  return (
    <Panels
      onRefresh={refreshTraining}
      top={
        sports.length > 1 && (
          <ScrollView
            horizontal
            role="radiogroup"
            aria-label="Sport"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={[
              { gap: SPACE.s },
              !isWide && { paddingHorizontal: SPACE.l, paddingTop: SPACE.s },
            ]}
          >
            {[null, ...sports].map((one) => (
              <Chip
                key={one}
                role="radio"
                label={one ? SPORT_NAMES[one] : 'All sports'}
                before={one && <SportTile sport={one} size={22} />}
                selected={one === sport}
                onPress={() => setSport(one)}
              />
            ))}
          </ScrollView>
        )
      }
    >
      {isResting && allTime}
      <Volume userId={userId} sport={sport} />
      {!userId && <Goals />}
      {history && <Condition totals={history} span={span} />}
      {history && (
        <HeatMap totals={history.filter((totals) => !sport || totals.sport === sport)} sport={sport} />
      )}
      <BodyWeight userId={userId} />
      {!isResting && allTime}
      {records?.sport && <RecordList records={records} />}
      {exercises.length > 0 && <ExerciseRecords userId={userId} exercises={exercises} />}
    </Panels>
  );
}
