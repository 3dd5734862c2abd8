import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../icons';
import { useColors } from '../theme';
import { radii, spacing, tones, type Tone } from '../tokens';
import { Caption } from './app-text';
import { TextButton } from './button';
import { Row } from './stacks';

interface BannerProps {
  title?: string;
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  title,
  message,
  tone = 'notice',
  icon = 'warning',
  action,
}: BannerProps): ReactNode {
  const { foreground, background } = tones[tone];
  return (
    <Row gap="md" style={[styles.banner, { backgroundColor: useColors()[background] }]}>
      <Icon name={icon} color={foreground} />
      <View style={styles.text}>
        {title !== undefined && (
          <Caption variant="strongCaption" color={foreground}>
            {title}
          </Caption>
        )}
        <Caption color={foreground}>{message}</Caption>
      </View>
      {action && <TextButton {...action} color={foreground} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.md },
  text: { flex: 1 },
});
