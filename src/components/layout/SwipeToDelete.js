import {StyleSheet, View} from 'react-native';
import {Swipeable} from 'react-native-gesture-handler';
import {useAppTheme} from '../../theme/useAppTheme';
import {AppIcon} from './AppIcon';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

export function SwipeToDelete({name, onDelete, children}) {
  const {colors} = useAppTheme();

  function renderAction(progress, translation, swipeable) {
    return (
      <Touchable
        aria-label={`Delete ${name}`}
        style={[styles.action, {backgroundColor: colors.redTint}]}
        onPress={() => {
          swipeable.close();
          onDelete();
        }}>
        <AppIcon name="trash-can-outline" color="redText" />
        <AppText variant="label" color="redText" maxFontSizeMultiplier={1.4}>
          Delete
        </AppText>
      </Touchable>
    );
  }

  return (
    <Swipeable overshootRight={false} renderRightActions={renderAction}>
      <View style={{backgroundColor: colors.surface}}>{children}</View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {width: 88, alignItems: 'center', justifyContent: 'center'},
});
