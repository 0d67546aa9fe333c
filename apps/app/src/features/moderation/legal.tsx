import { contract } from '@fieldday/core';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRead } from '@/data/reads';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Body, Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';

const PAGES = { terms: 'Terms', privacy: 'Privacy', contact: 'Contact' };

type Page = keyof typeof PAGES;

export function LegalScreen({ route: { params } }: StaticScreenProps<{ page: Page }>): ReactNode {
  return (
    <Screen title={PAGES[params.page] ?? 'Not found'}>
      <Loaded query={useRead(contract.moderation.page, { params })}>
        {({ text }) => (
          <Body prose>
            {text.split(/^(?=# )/m).map((section) => {
              const [, heading, body] = section.match(/^(?:# (.*))?([\s\S]*)/) ?? [];
              return (
                <Column key={section} gap="xs">
                  {heading ? (
                    <Text variant="heading" role="heading" aria-level={2}>
                      {heading}
                    </Text>
                  ) : null}
                  <Text selectable>{body?.trim()}</Text>
                </Column>
              );
            })}
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}

export function LegalLinks(): ReactNode {
  const navigation = useNavigation();
  return (
    <Row wrap style={{ justifyContent: 'center' }}>
      {(Object.keys(PAGES) as Page[]).map((page) => (
        <Button
          key={page}
          kind="plain"
          label={PAGES[page]}
          onPress={() => navigation.navigate('Legal', { page })}
        />
      ))}
    </Row>
  );
}
