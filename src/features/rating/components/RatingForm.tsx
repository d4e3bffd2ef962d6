import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { AppText, Button, Column, StarInput, Surface, TextField } from '../../../components';
import { t } from '../../../i18n';
import { useCreateRatingMutation, type RatingTarget } from '../../../redux/api';
import { runAction } from '../../connection/runAction';

const MAX_COMMENT_LENGTH = 500;

type Props = { jobId: string; target: RatingTarget; name: string; submitsOnExit: boolean };

export function RatingForm({ jobId, target, name, submitsOnExit }: Props): ReactElement {
  const [stars, setStars] = useState(0);
  const [comment, setComment] = useState('');
  const [createRating, { isLoading, isSuccess }] = useCreateRatingMutation();
  const isSubmitted = isLoading || isSuccess;

  function submitRating(): void {
    if (isSubmitted) return;
    const rating = { target, stars, comment: comment.trim() || undefined };
    void runAction(() => createRating({ id: jobId, rating }).unwrap());
  }

  const handleExit = useEffectEvent(() => {
    if (submitsOnExit && stars > 0) submitRating();
  });
  // An accepted offer unmounts the form without removing its screen.
  useEffect(() => () => handleExit(), []);

  return (
    <Surface gap="md">
      <Column align="center" gap="xs">
        <AppText variant="section" align="center">
          {t('job.rating.title', { name })}
        </AppText>
        <StarInput label={t('job.rating.label', { name })} value={stars} onChange={setStars} />
      </Column>
      {stars > 0 ? (
        <>
          <TextField
            label={t('job.rating.comment')}
            value={comment}
            onChangeText={setComment}
            maxLength={MAX_COMMENT_LENGTH}
            returnKeyType="send"
            onSubmitEditing={submitRating}
          />
          <Button
            variant="soft"
            label={t('job.rating.submit')}
            busy={isSubmitted}
            requiresConnection
            onPress={submitRating}
          />
        </>
      ) : null}
    </Surface>
  );
}
