import type { ReactElement } from 'react';

import { BookAgainButton } from '../../booking/components/BookAgainButton';
import { OrderAgainButton } from '../../cart/components/OrderAgainButton';
import { SendAgainButton } from '../../parcel/components/SendAgainButton';
import type { Job } from '../../../redux/api';

const BUTTONS_BY_TYPE = { ride: BookAgainButton, parcel: SendAgainButton, food: OrderAgainButton };

export function RepeatJobButton(props: { job: Job; label?: string }): ReactElement {
  const TypeButton = BUTTONS_BY_TYPE[props.job.type];
  return <TypeButton {...props} />;
}
