import { useState, type ReactElement } from 'react';

import { AppText, Column, IconBadge, Row, Touchable, type IconName } from '../../src/components';
import { runAction } from '../../src/features/connection/runAction';
import {
  useRequestSignInCodeMutation,
  useVerifySignInCodeMutation,
  type Role,
} from '../../src/redux/api';
import { useAppDispatch } from '../../src/redux/hooks';
import { roleSelected } from '../../src/redux/slices/roleSlice';
import { MIN_TOUCH_SIZE } from '../../src/theme';
import { devApi, type TestLogin } from './devApi';

const ROLE_BUTTONS: Record<Role, { label: string; icon: IconName }> = {
  customer: { label: 'Customer', icon: 'user' },
  driver: { label: 'Driver', icon: 'navigation' },
  partner: { label: 'Partner', icon: 'package' },
  restaurant: { label: 'Restaurant', icon: 'coffee' },
  fleet: { label: 'Fleet', icon: 'truck' },
};

/** One button per seeded account. Each signs in through the real API with the fake SMS's code. */
export function TestLogins(): ReactElement | null {
  const { data } = devApi.useListTestLoginsQuery();
  const [requestCode] = useRequestSignInCodeMutation();
  const [getSentCode] = devApi.useLazyGetSentCodeQuery();
  const [verifyCode] = useVerifySignInCodeMutation();
  const [pendingRole, setPendingRole] = useState<Role>();
  const dispatch = useAppDispatch();

  async function signIn({ role, phone }: TestLogin): Promise<void> {
    setPendingRole(role);
    await runAction(async () => {
      await requestCode({ phone }).unwrap();
      const { code } = await getSentCode(phone).unwrap();
      dispatch(roleSelected(role));
      await verifyCode({ phone, code }).unwrap();
    });
    setPendingRole(undefined);
  }

  if (!data?.items.length) {
    return null;
  }
  return (
    <Column gap="sm">
      <AppText variant="label" color="textMuted" align="center">
        Or try a test account
      </AppText>
      <Row gap="none" justify="space-between">
        {data.items.map((login) => {
          const { label, icon } = ROLE_BUTTONS[login.role];
          return (
            <Touchable
              key={login.role}
              label={label}
              disabled={pendingRole !== undefined}
              onPress={() => void signIn(login)}
            >
              <Column gap="xs" align="center">
                <IconBadge
                  icon={pendingRole === login.role ? 'loader' : icon}
                  size={MIN_TOUCH_SIZE}
                />
                <AppText variant="caption">{label}</AppText>
              </Column>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}
