import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { IconButton } from '../IconButton';
import { TextField } from './TextField';

export function EmailField(fieldProps) {
  return (
    <TextField
      label="Email"
      requiredMessage="Enter your email address."
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      {...fieldProps}
    />
  );
}

/** `isNew` asks the password manager to suggest a password instead of filling one in. */
export function PasswordField({ isNew = false, ...fieldProps }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label="Password"
      requiredMessage={isNew ? 'Choose a password.' : 'Enter your password.'}
      hint={isNew ? 'At least 8 characters.' : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      accessory={
        <IconButton
          isPlain
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? 'Hide characters' : 'Show characters'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
