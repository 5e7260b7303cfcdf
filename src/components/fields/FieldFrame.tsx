import type { ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, space, themedStyles } from '../../theme';
import { Column } from '../Layout';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A field's label above it, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Column gap="xs">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      {children}
      {!!(error ?? hint) && (
        <Column
          role={error ? 'alert' : undefined}
          aria-live={error ? 'assertive' : undefined}
          collapsable={false}
        >
          <Text variant="caption" color={error ? 'danger' : 'muted'}>
            {error ?? hint}
          </Text>
        </Column>
      )}
    </Column>
  );
}

export const useFieldStyles = themedStyles((colors) => ({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  pickerValue: { paddingVertical: space.md },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  invalid: { borderColor: colors.danger },
}));
