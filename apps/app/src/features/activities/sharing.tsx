import { contract, type SharedActivity, SPORT_NAMES } from '@fieldday/core';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useRead } from '@/data/reads';
import { Button, IconButton } from '@/ui/button';
import { RouteSketch } from '@/ui/charts/route-sketch';
import { Checkbox } from '@/ui/field';
import { Column, Row } from '@/ui/layout';
import { RowText } from '@/ui/list';
import { Notice } from '@/ui/notice';
import { Figure, Figures } from '@/ui/panels';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { SPORT_LOOKS, SportTile } from '@/ui/sports';
import { Empty, Loaded } from '@/ui/states';
import { Tap } from '@/ui/tap';
import { useColors } from '@/ui/theme';
import { RADIUS, SPACE } from '@/ui/tokens';
import { useFormat } from '@/ui/use-format';
import { ActivityList } from './activity-list';
import { ActivityRow } from './activity-row';
import { headlineFigures, titleOf } from './labels';
import { TrackPage } from './track-page';

export interface Sharing {
  activityId?: string | undefined;
  showRoute?: boolean | undefined;
}

const PARTLY = "The route's ends and private places are hidden, and the figures cover what is shown.";

function Chosen({
  id,
  showRoute,
  onChange,
}: {
  id: string;
  showRoute: boolean | undefined;
  onChange(sharing: Sharing): void;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <Loaded query={useRead(contract.activities.get, { params: { id } })}>
      {(activity) => (
        <Column gap="s">
          <ActivityRow activity={activity}>
            <IconButton icon="close" label="Remove the activity" onPress={() => onChange({})} />
          </ActivityRow>
          {activity.sketch.length > 0 && (
            <>
              <Checkbox
                label="Show the route"
                checked={showRoute ?? false}
                onChange={(checked) => onChange({ activityId: id, showRoute: checked })}
              />
              <Notice
                icon="shield-account"
                text={
                  showRoute ? PARTLY : 'Others see its title, day, distance, time and ascent, and no map.'
                }
              >
                {showRoute && (
                  <Button
                    kind="plain"
                    label="Zones"
                    onPress={() => navigation.navigate('TrainingSettings')}
                  />
                )}
              </Notice>
            </>
          )}
        </Column>
      )}
    </Loaded>
  );
}

/** For the composer. */
export function ActivityToShare({
  value,
  onChange,
}: {
  value: Sharing;
  onChange(sharing: Sharing): void;
}): ReactNode {
  const [choosing, setChoosing] = useState(false);
  function choose(activityId: string): void {
    onChange({ activityId });
    setChoosing(false);
  }
  if (value.activityId)
    return <Chosen id={value.activityId} showRoute={value.showRoute} onChange={onChange} />;
  return (
    <Row>
      <Button grow icon="chart-timeline-variant" label="Add an activity" onPress={() => setChoosing(true)} />
      {choosing && (
        <Sheet tall title="Choose an activity" onClose={() => setChoosing(false)}>
          <ActivityList
            onOpen={choose}
            empty={<Empty title="No activities yet" text="Record or add one under Activity." />}
          />
        </Sheet>
      )}
    </Row>
  );
}

export function SharedActivityCard({
  activity,
  onPress,
}: {
  activity: SharedActivity;
  onPress(): void;
}): ReactNode {
  const format = useFormat();
  const { sport, sketch, day, title } = activity;
  const style = {
    marginHorizontal: SPACE.l,
    marginBottom: SPACE.s,
    padding: SPACE.m,
    gap: SPACE.m,
    borderRadius: RADIUS,
    backgroundColor: useColors().ground,
  };
  const content = (
    <>
      <Row gap="m">
        <SportTile sport={sport} size={40} />
        <RowText
          title={titleOf(activity)}
          text={[title && SPORT_NAMES[sport], format.day(format.local(day))].filter(Boolean).join(' · ')}
        />
      </Row>
      {sketch.length > 0 && (
        <Column style={{ alignItems: 'center' }}>
          <RouteSketch lines={sketch} color={SPORT_LOOKS[sport][1]} size={160} width={264} />
        </Column>
      )}
      <Figures>
        {headlineFigures(format, activity).map(([label, reading]) => (
          <Figure key={label} label={label} reading={reading} />
        ))}
      </Figures>
    </>
  );
  return sketch.length > 0 ? (
    <Tap onPress={onPress} style={style}>
      {content}
    </Tap>
  ) : (
    <Column style={style}>{content}</Column>
  );
}

export function PostActivityScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactNode {
  const format = useFormat();
  return (
    <Screen title="Shared activity">
      <Loaded query={useRead(contract.feed.activity, { params })}>
        {(activity) => (
          <TrackPage
            activity={activity}
            when={format.day(format.local(activity.day))}
            lead={activity.hasRoute && <Notice icon="shield-account" text={PARTLY} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}
