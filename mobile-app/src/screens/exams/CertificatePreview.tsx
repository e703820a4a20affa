import type { ExamAttempt } from '@pista-b/core/records';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Card, Column, Row, Text } from '../../components/ui';
import { colors } from '../../theme';
import { getCertificateText } from './certificate-document';

export function CertificatePreview({ attempt, name }: { attempt: ExamAttempt; name: string }) {
  const { title, headline, statement, details, warning } = getCertificateText(attempt, name);
  return (
    <Card>
      <Text variant="strong" tone="primary" role="heading">
        {title}
      </Text>
      <View aria-hidden>
        <Svg width="100%" height={4}>
          <Line
            x2="100%"
            y1={2}
            y2={2}
            stroke={colors.primary}
            strokeWidth={3}
            strokeDasharray={[12, 10]}
          />
        </Svg>
      </View>
      <Column gap="xs">
        <Text variant="title">{headline}</Text>
        <Text>{statement}</Text>
      </Column>
      <Row gap="base" wrap>
        {details.map(({ label, value }) => (
          <View key={label} style={styles.detail}>
            <Text variant="small" tone="neutral">
              {label}
            </Text>
            <Text variant="strong">{value}</Text>
          </View>
        ))}
      </Row>
      <Text variant="small" tone="neutral">
        {warning}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  detail: { flexGrow: 1, flexShrink: 1 },
});
