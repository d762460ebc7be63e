import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../Button';
import { space, TOUCH } from '../tokens';
import { Input, type InputProps } from './Input';

export function PasswordInput(props: InputProps): ReactNode {
  const [isShown, setShown] = useState(false);
  return (
    <View style={styles.field}>
      <Input {...props} secureTextEntry={!isShown} style={styles.input} />
      <View style={styles.toggle}>
        <IconButton
          label={isShown ? 'Hide password' : 'Show password'}
          glyph={isShown ? EyeOff : Eye}
          colour="muted"
          onPress={() => setShown(!isShown)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingRight: TOUCH + space.sm },
  toggle: { position: 'absolute', right: space.xs },
});
