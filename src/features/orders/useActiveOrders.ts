import { useListActiveOrdersQuery, useReceivedAt, type Job } from '../../redux/api';
import { filterByStage } from './orderStages';

type ActiveOrders = {
  orders: Job[] | undefined;
  newOrders: Job[];
  receivedAtMs: number;
  isError: boolean;
  refetch: () => Promise<unknown>;
};

export function useActiveOrders(): ActiveOrders {
  const query = useListActiveOrdersQuery();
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
