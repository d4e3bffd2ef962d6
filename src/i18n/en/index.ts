import { account } from './account';
import { address } from './address';
import { auth } from './auth';
import { chat } from './chat';
import { common } from './common';
import { driver } from './driver';
import { fleet } from './fleet';
import { food } from './food';
import { job } from './job';
import { parcel } from './parcel';
import { restaurant } from './restaurant';
import { ride } from './ride';
import { system } from './system';

export const en = {
  account,
  address,
  auth,
  chat,
  common,
  driver,
  fleet,
  food,
  job,
  parcel,
  restaurant,
  ride,
  system,
};
