import type { ReactElement } from 'react';

import { AppText, Avatar, Column, RatingSummary, Row } from '../../../components';
import { t } from '../../../i18n';
import type { Job } from '../../../redux/api';
import { CallButton } from '../../job/components/CallButton';
import { ChatButton } from '../../job/components/ChatButton';
import { NoteQuote } from '../../job/components/NoteQuote';
import { getFirstName, getPartyName } from '../../job/jobLabels';
import { isUnderWay } from '../../job/jobStops';

type Props = { job: Job };

/** The person at the next stop: a parcel's recipient after the pickup, otherwise the customer. */
export function ContactRow({ job }: Props): ReactElement {
  const { customer } = job;
  const carriedParcel = isUnderWay(job) ? job.parcel : undefined;
  const customerName = getPartyName(customer);
  const name = carriedParcel?.recipientName ?? customerName;

  return (
    <>
      <Row>
        <Avatar name={name} />
        <Column flex gap="none">
          <AppText variant="row" numberOfLines={2}>
            {name}
          </AppText>
          {carriedParcel ? (
            <AppText variant="metadata" color="textMuted" numberOfLines={1}>
              {t('jobProgress.sentBy', { name: getFirstName(customerName) })}
            </AppText>
          ) : (
            customer && <RatingSummary {...customer.rating} />
          )}
        </Column>
        <Row gap="sm">
          <ChatButton job={job} />
          <CallButton name={name} phone={carriedParcel?.recipientPhone ?? customer?.phone} />
        </Row>
      </Row>
      <NoteQuote note={job.parcel?.note ?? job.food?.note} />
    </>
  );
}
