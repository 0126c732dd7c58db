import type { ComponentProps } from 'react';
import { Text } from '@/ui';

interface EmailTextProps extends Pick<ComponentProps<typeof Text>, 'color' | 'align'> {
  email: string;
}

// The number of characters that fit in a card on a 320-point screen.
const MAX_HEADLINE_LENGTH = 26;

/** An address has no spaces to wrap at, so a long one is truncated in the middle. */
export function EmailText({ email, ...textProps }: EmailTextProps) {
  return (
    <Text
      variant={email.length > MAX_HEADLINE_LENGTH ? 'label' : 'headline'}
      numberOfLines={1}
      ellipsizeMode="middle"
      {...textProps}
    >
      {email}
    </Text>
  );
}
