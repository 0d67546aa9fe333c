import { type Day, daysOf, periodOf } from '@fieldday/core';
import type { DateTime } from 'luxon';
import { type ReactNode, useRef } from 'react';
import { Platform, ScrollView, View, type ViewStyle } from 'react-native';
import { DayHeadings } from '@/ui/calendar';
import { Row } from '@/ui/layout';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { themed, useWide } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { useFormat } from '@/ui/use-format';
import { useWidth } from '@/ui/use-width';
import { inLanes, type Stretch } from './lanes';
import type { Booked } from './queries';
import { SessionBlock } from './session-block';
import { type Drag, useDrag } from './use-drag';

const HOUR_HEIGHT = 44;
const GUTTER = 44;
const STEP = 15;
const DAY_MINUTES = 24 * 60;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
/** Without it, a browser would scroll under a finger that drags a session. */
const HOLDS_TOUCH = Platform.select({ web: { touchAction: 'none' } as ViewStyle });

/** A stretch of one day of the week: a session, or a free hour. */
interface Slot extends Stretch {
  column: number;
  session?: Booked;
}

export interface Planner {
  create(start: DateTime, end?: DateTime): void;
  move(session: Booked, start: DateTime): void;
}

const within = (value: number, least: number, most: number): number => Math.min(most, Math.max(least, value));
const boxOf = ({ from, to }: Stretch): ViewStyle => ({
  position: 'absolute',
  top: (from * HOUR_HEIGHT) / 60,
  height: ((to - from) * HOUR_HEIGHT) / 60,
});

/** A session is carried along; a free hour is stretched into a new one. */
function landing({ item, dx, dy }: Drag<Slot>, columnWidth: number): Slot {
  const minutes = Math.round((dy * 60) / HOUR_HEIGHT / STEP) * STEP;
  if (!item.session)
    return {
      ...item,
      from: Math.max(0, item.from + Math.min(0, minutes)),
      to: Math.min(DAY_MINUTES, item.to + Math.max(0, minutes)),
    };
  const from = within(item.from + minutes, 0, DAY_MINUTES - STEP);
  return {
    ...item,
    column: within(item.column + Math.round(dx / columnWidth), 0, 6),
    from,
    to: Math.min(DAY_MINUTES, from + item.to - item.from),
  };
}

export function WeekView({
  day,
  sessions,
  planner,
  onOpen,
}: {
  day: Day;
  sessions: Booked[];
  planner: Planner | undefined;
  onOpen(session: Booked): void;
}): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const wide = useWide();
  const scroller = useRef<ScrollView>(null);
  const [width, onLayout] = useWidth();
  const columnWidth = (width - GUTTER) / 7;
  const days = daysOf(periodOf('week', day, format.region.firstWeekday));
  const timeAt = (column: number, minutes: number): DateTime =>
    format.local(days[column] ?? day).set({ hour: Math.floor(minutes / 60), minute: minutes % 60 });

  const { drag, area, handle, justDropped } = useDrag<Slot>((dropped) => {
    const { column, from, to, session } = landing(dropped, columnWidth);
    if (!session) planner?.create(timeAt(column, from), timeAt(column, to));
    else if (column !== dropped.item.column || from !== dropped.item.from)
      planner?.move(session, timeAt(column, from));
  });
  const ghost = drag && landing(drag, columnWidth);

  const slots = sessions
    .filter((session) => days.includes(session.day))
    .map((session) => {
      const { hour, minute } = format.local(session.startsAt);
      const from = hour * 60 + minute;
      const length = Math.max(30, (Date.parse(session.endsAt) - Date.parse(session.startsAt)) / 60_000);
      return { session, column: days.indexOf(session.day), from, to: Math.min(DAY_MINUTES, from + length) };
    });
  const noteOn = ({ startsAt, status, joinedCount }: Booked): string =>
    format.clock(format.local(startsAt)) + (status === 'scheduled' ? ` · ${joinedCount} going` : '');
  const firstMinute = slots.length > 0 ? Math.min(...slots.map(({ from }) => from)) : 9 * 60;

  return (
    <>
      <Row style={styles.heads}>
        <DayHeadings days={days} />
      </Row>
      <ScrollView
        ref={scroller}
        focusable
        scrollEnabled={!drag || Platform.OS === 'web'}
        onContentSizeChange={() =>
          scroller.current?.scrollTo({ y: (Math.floor(firstMinute / 60) - 1) * HOUR_HEIGHT, animated: false })
        }
      >
        <View {...area} onLayout={onLayout} style={styles.grid}>
          <View aria-hidden style={{ width: GUTTER }}>
            {HOURS.map((hour) => (
              <Text
                key={hour}
                variant="label"
                color="quiet"
                center
                allowFontScaling={false}
                style={styles.hourName}
              >
                {format.clock(format.local('2027-01-13').set({ hour })).replace(/:00(?=\s)/, '')}
              </Text>
            ))}
          </View>
          {days.map((date, column) => (
            <View key={date} style={styles.column}>
              {HOURS.map((hour) => (
                <View
                  key={hour}
                  {...(planner && handle({ column, from: hour * 60, to: (hour + 1) * 60 }))}
                  style={styles.hour}
                >
                  {planner && (
                    <Tap
                      aria-hidden
                      tabIndex={-1}
                      testID={`${date} ${hour}`}
                      onPress={() => justDropped() || planner.create(timeAt(column, hour * 60))}
                      style={{ flex: 1 }}
                    />
                  )}
                </View>
              ))}
              {inLanes(slots.filter((slot) => slot.column === column)).map(({ lane, lanes, ...slot }) => {
                const { session } = slot;
                const movable = planner && session.status === 'scheduled';
                return (
                  <View
                    key={session.id}
                    {...(movable && handle(slot))}
                    style={[
                      boxOf(slot),
                      styles.lane,
                      { left: `${(100 * lane) / lanes}%`, width: `${100 / lanes}%` },
                      movable && HOLDS_TOUCH,
                    ]}
                  >
                    <Tap
                      aria-label={[
                        session.title,
                        format.moment(session.startsAt),
                        session.status === 'cancelled' && 'cancelled',
                        session.clashes && 'clashes',
                      ]
                        .filter(Boolean)
                        .join(', ')}
                      onPress={() => justDropped() || onOpen(session)}
                      style={{ flex: 1 }}
                    >
                      <SessionBlock
                        session={session}
                        title={session.title}
                        lines={wide ? 2 : 3}
                        note={wide ? noteOn(session) : undefined}
                        style={{ flex: 1 }}
                      />
                    </Tap>
                  </View>
                );
              })}
              {ghost?.column === column && (
                <View style={[boxOf(ghost), styles.ghost]}>
                  <Text variant="label" color="onAmber">
                    {format.clock(timeAt(column, ghost.from))}
                    {wide && ` – ${format.clock(timeAt(column, ghost.to))}`}
                  </Text>
                </View>
              )}
            </View>
          ))}
        </View>
      </ScrollView>
    </>
  );
}

const useStyles = themed((colors) => ({
  heads: {
    gap: 0,
    paddingLeft: GUTTER,
    borderBottomWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  grid: { flexDirection: 'row', backgroundColor: colors.surface, userSelect: 'none' },
  hourName: { height: HOUR_HEIGHT, letterSpacing: 0 },
  column: { flex: 1, borderLeftWidth: 1, borderColor: colors.rule },
  hour: { height: HOUR_HEIGHT, borderBottomWidth: 1, borderColor: colors.rule },
  lane: { padding: 1 },
  ghost: {
    left: 0,
    right: 0,
    padding: 3,
    borderRadius: RADIUS,
    backgroundColor: colors.amber,
    pointerEvents: 'none',
  },
}));
