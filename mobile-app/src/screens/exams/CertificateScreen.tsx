import { getCertifiedAttempt } from '@pista-b/core/exam';
import { DocumentActions } from '../../components/documents/DocumentActions';
import { AppBar, Button, Field, Headline, Screen, Text } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useLearner } from '../../stores/study';
import { DISCLAIMER } from '../../text/legal';
import { createCertificateDocument } from './certificate-document';
import { CertificatePreview } from './CertificatePreview';
import { useCertificateName } from './useCertificateName';

const MAX_NAME_LENGTH = 80;

export function CertificateScreen({ navigation }: ScreenProps<'Certificate'>) {
  const attempt = getCertifiedAttempt(useLearner());
  const { name, setName } = useCertificateName();
  const header = <AppBar title="Tu certificado" />;

  if (!attempt) {
    const openFinalExam = () => navigation.replace('ExamStart', { kind: 'final' });
    return (
      <Screen
        header={header}
        footer={<Button label="Ir al Examen Final" onPress={openFinalExam} />}
      >
        <Headline
          fill
          icon="document-text-outline"
          title="Aún no tienes certificado"
          message="Lo recibes al aprobar el Examen Final."
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={<DocumentActions compose={() => createCertificateDocument(attempt, name)} />}
    >
      <Field
        label="Tu nombre (opcional)"
        value={name}
        onChangeText={setName}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <CertificatePreview attempt={attempt} name={name} />
      <Text variant="small" tone="neutral">
        {DISCLAIMER}
      </Text>
    </Screen>
  );
}
