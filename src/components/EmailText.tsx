import type { ComponentProps } from 'react';
import { Text } from '@/ui';

interface EmailTextProps extends Pick<ComponentProps<typeof Text>, 'color' | 'align'> {
  email: string;
}

/** An address has no spaces to wrap at, so a long one is truncated in the middle. */
export function EmailText({ email, ...textProps }: EmailTextProps) {
  return (
    <Text variant="headline" numberOfLines={1} ellipsizeMode="middle" {...textProps}>
      {email}
    </Text>
  );
}
