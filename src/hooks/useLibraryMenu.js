import {useNavigation, useRoute} from '@react-navigation/native';
import {createDeleteItem} from '../components/layout/HeaderMenu';
import {useRecordLimit} from './useTier';

/** Returns the Duplicate and Delete items of a material's or a recipe's edit form. */
export function useLibraryMenu({type, form, onDelete}) {
  const navigation = useNavigation();
  const route = useRoute();
  const {runIfUnderLimit} = useRecordLimit(type);
  return [
    {
      label: 'Duplicate',
      icon: 'content-copy',
      onPress: () =>
        runIfUnderLimit(() =>
          navigation.replace(route.name, {...route.params, isCopy: true}),
        ),
    },
    createDeleteItem(
      async () =>
        (await onDelete()) && form.leaveForm(() => navigation.popToTop()),
    ),
  ];
}
