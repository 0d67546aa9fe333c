import { contract, spotsLabel } from '@fieldday/core';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useMe } from '@/data/account';
import { useRead } from '@/data/reads';
import { SignUpFooter } from '@/features/events';
import { Column } from '@/ui/layout';
import { ListRow, RowText } from '@/ui/list';
import { Panel } from '@/ui/panels';
import { Body, Screen } from '@/ui/screen';
import { SportTile } from '@/ui/sports';
import { Loaded } from '@/ui/states';
import { SPACE } from '@/ui/tokens';
import { useFormat } from '@/ui/use-format';
import { ClubBoard } from './club-board';

/** For someone who is signed out. A member goes straight on to the club itself. */
export function ClubPageScreen({ route }: StaticScreenProps<{ id: string; token?: string }>): ReactNode {
  const { id, token } = route.params;
  const navigation = useNavigation();
  const format = useFormat();
  const isMember = Boolean(useMe().data?.profile);
  const query = useRead(contract.clubSessions.page, { params: { id } }, { enabled: !isMember });
  useEffect(() => {
    if (isMember) navigation.dispatch(StackActions.replace('Club', { id, ...(token && { invite: token }) }));
  }, [isMember, id, token, navigation]);
  return (
    <Screen title={token ? "You're invited" : 'Club'}>
      <Loaded query={query}>
        {(club) => (
          <>
            <Body flush>
              <ClubBoard club={club} />
              {club.sessions.length > 0 && (
                <Column style={{ marginTop: SPACE.s }}>
                  <Panel flush title="Come and try">
                    {club.sessions.map((session) => (
                      <ListRow key={session.id}>
                        <SportTile sport={session.sports[0] ?? 'other'} size={44} />
                        <RowText
                          title={session.title}
                          text={[
                            format.moment(session.startsAt),
                            session.placeName,
                            spotsLabel(session),
                          ].join(' · ')}
                        />
                      </ListRow>
                    ))}
                  </Panel>
                </Column>
              )}
            </Body>
            <SignUpFooter label="Sign up to join" backTo={`/app/c/${id}${token ? `/${token}` : ''}`} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
