import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { colors } from '@/config/tokens';
import { useTexts } from '@/hooks/useTexts';

import { Button } from './Button';
import { Icon } from './Icon';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  className?: string;
}

export function SearchField({ label, value, onChangeText, className = '' }: SearchFieldProps): ReactNode {
  const { t } = useTexts();
  return (
    <View className={`flex-row items-center rounded-control border border-edge bg-card pl-3 ${className}`}>
      <Icon name="search" color={colors.body} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.hint}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={200}
        value={value}
        onChangeText={onChangeText}
        className="min-h-12 min-w-0 flex-1 rounded-control px-2 text-field text-title"
      />
      {value !== '' && (
        <Button
          iconOnly
          variant="quiet"
          icon="x"
          label={t('common.clearField', { label })}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
