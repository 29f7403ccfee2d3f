import { useQuery } from '@tanstack/react-query';
import { setupQuery } from '../services/accountSetup';

export const useAccountSetup = () => useQuery(setupQuery);
