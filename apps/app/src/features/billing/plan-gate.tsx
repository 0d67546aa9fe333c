import { PLAN_NAMES, type Plan } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { usePlanAccess } from './access';
import { Paywall } from './paywall';

/** Goes inside a `Screen`. The server enforces the same rule. */
export function PlanGate({ plan, children }: { plan: Plan; children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const access = usePlanAccess(plan);
  if (access === 'none') return <Paywall wanted={plan} />;
  return (
    <>
      {access === 'read_only' && (
        <Notice
          icon="lock"
          text={`Your ${PLAN_NAMES[plan]} plan has ended. You can read everything, and change it once you renew.`}
        >
          <Button kind="plain" label="Renew" onPress={() => navigation.navigate('Paywall', { plan })} />
        </Notice>
      )}
      {children}
    </>
  );
}
