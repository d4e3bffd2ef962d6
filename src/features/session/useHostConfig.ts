import type { Config } from '../../redux/api';
import { selectHostConfig } from '../../redux/api/selectors';
import { useAppSelector } from '../../redux/hooks';

export function useHostConfig(): Config {
  const config = useAppSelector(selectHostConfig);
  if (!config) {
    throw new Error('useHostConfig was called outside StartupGate');
  }
  return config;
}
