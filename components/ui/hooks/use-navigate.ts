import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, type NavigationProp } from '@react-navigation/native';

import type { Routes } from '@/constants/routes';

export function useNavigate(): NavigationProp<Routes>['navigate'] {
  return useNavigation<NavigationProp<Routes>>().navigate;
}

/** Goes back to a screen, or on to it if the golfer has been elsewhere since. */
export function useReturnTo(screen: 'History'): () => void {
  const navigation = useNavigation<BottomTabNavigationProp<Routes>>();
  return () => {
    const { routes, history } = navigation.getState();
    const previous = routes.find(({ key }) => key === history.at(-2)?.key);
    if (previous?.name === screen) navigation.goBack();
    else navigation.navigate(screen);
  };
}

/** Goes back, or to Home from a screen that was opened by its address. */
export function useGoBack(): () => void {
  const navigation = useNavigation<NavigationProp<Routes>>();
  return () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Home'));
}
