import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {useAppTheme} from '../../theme/useAppTheme';
import {AppIcon} from '../layout/AppIcon';
import {AppText} from '../layout/AppText';
import {Button} from '../layout/buttons';
import {Logo} from '../layout/Logo';

// On a shorter screen, the illustration would push the action out of view or under the add button.
const MIN_ILLUSTRATED_HEIGHT = 640;

function Illustration({icon, tone}) {
  const {colors} = useAppTheme();
  if (useWindowDimensions().height < MIN_ILLUSTRATED_HEIGHT) {
    return icon ? (
      <AppIcon name={icon} color={`${tone}Text`} size={32} />
    ) : (
      <Logo size={72} />
    );
  }
  if (!icon) {
    return <Logo size={148} />;
  }
  return (
    <View style={[styles.circle, {backgroundColor: colors[`${tone}Tint`]}]}>
      <AppIcon name={icon} color={`${tone}Text`} size={48} />
    </View>
  );
}

/** A full-area message. Without an `icon` it shows the logo. `action` holds Button props. */
export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  action,
  style,
}) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.centered, style]}>
      <Illustration icon={icon} tone={tone} />
      <AppText role="heading" variant="figure" style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.message}>
        {message}
      </AppText>
      {action ? <Button {...action} style={styles.action} /> : null}
    </ScrollView>
  );
}

export function NoResultsState({message, action}) {
  return (
    <EmptyState
      style={styles.noResults}
      icon="magnify"
      tone="gray"
      title="Nothing matches"
      message={message}
      action={{mode: 'outlined', ...action}}
    />
  );
}

export function ErrorState({
  title,
  message = 'Nothing has been lost. Try again in a moment.',
  onRetry,
}) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="red"
      title={title}
      message={message}
      action={{label: 'Try again', onPress: onRetry}}
    />
  );
}

export function LoadingState({label}) {
  return (
    <View style={styles.centered}>
      <ActivityIndicator size={32} aria-label={label} />
      <AppText color="secondaryText" style={styles.title}>
        {label}
      </AppText>
    </View>
  );
}

export function hasQueryData(query) {
  return !query.isError && query.data !== undefined && query.data !== null;
}

/** The error, loading or deleted state of a `query` that has no data to show for `subject`. */
export function QueryState({query, subject}) {
  if (query.isError) {
    return (
      <ErrorState title={`Couldn’t load ${subject}`} onRetry={query.refetch} />
    );
  }
  if (query.data === null) {
    return (
      <EmptyState
        icon="trash-can-outline"
        tone="gray"
        title="No longer here"
        message={`It looks like ${subject} has been deleted.`}
      />
    );
  }
  return <LoadingState label={`Loading ${subject}…`} />;
}

const styles = StyleSheet.create({
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
  },
  noResults: {paddingTop: 8, paddingBottom: 88},
  circle: {
    width: 112,
    height: 112,
    borderRadius: 56,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: {marginTop: 18, textAlign: 'center'},
  message: {marginTop: 8, maxWidth: 320, textAlign: 'center'},
  action: {marginTop: 20},
});
