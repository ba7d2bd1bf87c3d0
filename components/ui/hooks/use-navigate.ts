import { useNavigation, type NavigationProp } from '@react-navigation/native';

import type { Routes } from '@/constants/routes';

export function useNavigate(): NavigationProp<Routes>['navigate'] {
  return useNavigation<NavigationProp<Routes>>().navigate;
}
