import { StyleSheet } from 'react-native';
import { radii } from '../../theme';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

export function SearchField({ value, onChangeText, placeholder = 'Search', ...fieldProps }) {
  const clearButton = (
    <IconButton icon="close" iconSize={17} label="Clear search" onPress={() => onChangeText('')} />
  );
  return (
    <TextField
      role="searchbox"
      aria-label={placeholder}
      icon="search"
      value={value}
      onChangeText={onChangeText}
      placeholder={placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={value ? clearButton : null}
      frameStyle={styles.frame}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.full },
});
