import { useNavigation, useRoute } from '@react-navigation/native';
import { useIsWide } from '../../../hooks/useIsWide.js';

/**
 * Opens a list's row beside the list in a wide window, and on the screen `routeName` in a narrow
 * one. The selection is the route parameter `paramName`, so it survives a reload.
 */
export function useDetailPane(routeName, paramName) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const isWide = useIsWide();

  function openDetail(id) {
    if (isWide) {
      navigation.setParams({ [paramName]: id });
    } else {
      navigation.navigate(routeName, { [paramName]: id });
    }
  }

  return { selectedId: (isWide && params?.[paramName]) || null, openDetail };
}
