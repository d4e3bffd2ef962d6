import type { ReactElement } from 'react';

import { AppText, Avatar, CircleButton, Column, GradientCard } from '../../../components';
import { t } from '../../../i18n';
import { formatPhone } from '../../phone/phoneInput';
import { useProfile } from '../../session/useProfile';

export function IdentityCard({ onEdit }: { onEdit: () => void }): ReactElement {
  const { name, phone, email } = useProfile();
  const contactLines = [phone && formatPhone(phone), email].filter(Boolean);
  return (
    <GradientCard>
      <Avatar name={name} size={56} variant="glass" />
      <Column flex gap="none">
        <AppText variant="section" color="onGradient" numberOfLines={2}>
          {name}
        </AppText>
        {contactLines.map((line) => (
          <AppText key={line} variant="metadata" color="onGradientMuted" numberOfLines={1}>
            {line}
          </AppText>
        ))}
      </Column>
      <CircleButton
        icon="edit-2"
        variant="glass"
        label={t('account.edit.title')}
        onPress={onEdit}
      />
    </GradientCard>
  );
}
