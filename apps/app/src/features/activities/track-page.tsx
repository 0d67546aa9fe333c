import type { TrackView } from '@fieldday/core';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { Column, Row } from '@/ui/layout';
import { Board, Figure, Figures, Panels } from '@/ui/panels';
import { SportTile } from '@/ui/sports';
import { Text } from '@/ui/text';
import { useFormat } from '@/ui/use-format';
import { Splits } from './breakdowns';
import { headlineFigures, type Measured, titleOf } from './labels';
import { RouteMap } from './route-map';
import { TrackCharts } from './track-charts';

interface Props {
  activity: Measured & { title: string; track: TrackView | null };
  when: string;
  /** Where no header holds them. */
  actions?: ReactNode;
  /** Beneath the map. */
  lead?: ReactNode;
  children?: ReactNode;
}

/** What one's own activity and a shared one have in common: scoreboard, map, charts and splits. */
export function TrackPage({ activity, when, actions, lead, children }: Props): ReactNode {
  const format = useFormat();
  const [cursor, setCursor] = useState<number>();
  const { sport, track } = activity;
  const [lat, lng] = [track?.series.lat[cursor ?? -1], track?.series.lng[cursor ?? -1]];
  // Deferred, so that React draws a hundred splits in slices once the page is up.
  const hasSplits = useDeferredValue((track?.splits.km.length ?? 0) > 0, false);
  return (
    <Panels
      top={
        <>
          <Column>
            <Board>
              <Row gap="m">
                <SportTile sport={sport} size={44} />
                <Column fill>
                  <Text variant="heading" color="onBoard" role="heading" aria-level={2}>
                    {titleOf(activity)}
                  </Text>
                  <Text variant="small" color="onBoardQuiet">
                    {when}
                  </Text>
                </Column>
                {actions}
              </Row>
              <Figures>
                {headlineFigures(format, activity).map(([label, reading]) => (
                  <Figure key={label} onBoard label={label} reading={reading} />
                ))}
              </Figures>
            </Board>
            {track && <RouteMap {...track} sport={sport} dot={lat && lng ? { lat, lng } : undefined} />}
          </Column>
          {lead}
        </>
      }
      main={track && <TrackCharts sport={sport} series={track.series} cursor={cursor} onCursor={setCursor} />}
    >
      {track && hasSplits && <Splits sport={sport} splits={track.splits} />}
      {children}
    </Panels>
  );
}
