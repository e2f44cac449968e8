import {createContext, use, useCallback, useState} from 'react';
import {FlatList, Keyboard, StyleSheet, View} from 'react-native';
import {AppText} from '../layout/AppText';
import {TextButton} from '../layout/buttons';
import {AppDialog} from './AppDialog';

const ConfirmContext = createContext(null);

function ConfirmDialog({
  title,
  message,
  listItems = [],
  cancelLabel = 'Cancel',
  confirmLabel,
  onAnswer,
}) {
  return (
    <AppDialog onDismiss={() => onAnswer(false)}>
      <FlatList
        data={listItems}
        style={styles.content}
        ListHeaderComponent={
          <View style={styles.text}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText color="secondaryText">{message}</AppText>
          </View>
        }
        renderItem={({item}) => <AppText variant="medium">• {item}</AppText>}
      />
      <View style={styles.actions}>
        <TextButton
          label={cancelLabel}
          color="text"
          onPress={() => onAnswer(false)}
        />
        <TextButton
          label={confirmLabel}
          color="redText"
          onPress={() => onAnswer(true)}
        />
      </View>
    </AppDialog>
  );
}

export function ConfirmProvider({children}) {
  const [request, setRequest] = useState(null);
  const confirm = useCallback(options => {
    Keyboard.dismiss();
    return new Promise(resolve => {
      function onAnswer(isConfirmed) {
        setRequest(null);
        resolve(isConfirmed);
      }
      setRequest({...options, onAnswer});
    });
  }, []);
  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && <ConfirmDialog {...request} />}
    </ConfirmContext>
  );
}

/** Returns `confirm({title, message, listItems, cancelLabel, confirmLabel})`, which resolves with the answer. */
export function useConfirm() {
  return use(ConfirmContext);
}

const styles = StyleSheet.create({
  content: {flexGrow: 0},
  text: {gap: 8, marginBottom: 8},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 28,
    marginTop: 8,
    marginBottom: -10,
  },
});
