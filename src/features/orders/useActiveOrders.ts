import { useListJobsQuery, useReceivedAt, type Job } from '../../redux/api';
import { filterByStage } from './orderStages';

const MAX_PAGE_SIZE = 100;

type ActiveOrders = {
  orders: Job[] | undefined;
  newOrders: Job[];
  receivedAtMs: number;
  isError: boolean;
  refetch: () => Promise<unknown>;
};

export function useActiveOrders(): ActiveOrders {
  const query = useListJobsQuery({ role: 'restaurant', status: 'active', limit: MAX_PAGE_SIZE });
  const receivedAtMs = useReceivedAt(query);
  const orders = query.data?.items;
  return {
    orders,
    newOrders: filterByStage(orders ?? [], 'new'),
    receivedAtMs,
    isError: query.isError,
    refetch: query.refetch,
  };
}
