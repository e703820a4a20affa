import { getWarning, PENALTIES, VIOLATION_RULES } from '@pista-b/core/driving';
import type { DrivingWarning, Route } from '@pista-b/core/driving';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Column, Icon, Row, Text, type IconName } from '../../../components/ui';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { DrivingSession } from '../../../stores/driving-session-store';
import { radius, spacing, tones, type Tone } from '../../../theme';
import { CONTROL_LABELS } from './control-labels';
import { MAX_HUD_FONT_SCALE } from './InstructionBanner';

const TOAST_SECONDS = 4;

const WARNING_TEXTS: Record<DrivingWarning, string> = {
  overLimit: 'Vas sobre el límite: frena',
  wrongWay: 'Vuelve a tu pista',
  stoppedShort: 'Acércate más a la línea y detente',
  trafficOnLeft: 'Espejo: viene alguien por la izquierda',
};

interface MessageProps {
  icon: IconName;
  tone: Tone;
  text: string;
}

function Message({ icon, tone, text }: MessageProps) {
  useAnnouncement(text);
  return (
    <Row gap="sm" role="alert" style={[styles.message, { backgroundColor: tones[tone].strong }]}>
      <Icon name={icon} size={20} tone="inverse" />
      <Text
        variant="label"
        tone="inverse"
        maxFontSizeMultiplier={MAX_HUD_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </Text>
    </Row>
  );
}

/** A toast for each recent violation. Without one, a warning or else the suggested control. */
export function DriveMessages({ route, session }: { route: Route; session: DrivingSession }) {
  const recentViolations = useStore(
    session,
    useShallow(({ current }) =>
      current.violations.filter(({ at }) => current.elapsedMs / 1000 - at < TOAST_SECONDS),
    ),
  );
  const warning = useStore(session, ({ current }) => getWarning(route, current));
  const suggestedControl = useStore(session, (state) => state.suggestedControl);

  function renderAdvice() {
    if (warning)
      return <Message icon="warning-outline" tone="warning" text={WARNING_TEXTS[warning]} />;
    if (!suggestedControl) return null;
    const { icon, hint } = CONTROL_LABELS[suggestedControl];
    return <Message icon={icon} tone="primary" text={hint} />;
  }

  return (
    <Column gap="xs" style={styles.messages}>
      {recentViolations.map(({ type, at }) => {
        const { title, severity } = VIOLATION_RULES[type];
        return (
          <Message
            key={`${type} ${at}`}
            icon="alert-circle-outline"
            tone="danger"
            text={`${title} (−${PENALTIES[severity]})`}
          />
        );
      })}
      {recentViolations.length === 0 && renderAdvice()}
    </Column>
  );
}

const styles = StyleSheet.create({
  messages: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    alignItems: 'center',
  },
  message: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  text: { flexShrink: 1 },
});
