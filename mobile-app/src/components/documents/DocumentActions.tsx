import { useState } from 'react';
import type { PrintedDocument } from '../../services/world';
import { useWorld } from '../../stores/context';
import { problemNotice } from '../../text/problems';
import { Button, Notice, Row, type NoticeProps } from '../ui';

const NO_SHARE_SHEET: NoticeProps = {
  tone: 'warning',
  title: 'Aquí no se puede compartir',
  detail: 'Descarga el PDF y envíalo desde tus archivos.',
};
const FAILED: NoticeProps = { title: 'No pudimos crear el PDF', detail: 'Inténtalo de nuevo.' };

/** Download and Share, for a screen's footer. */
export function DocumentActions({ compose }: { compose: () => PrintedDocument }) {
  const { documents, connectivity } = useWorld();
  const [busy, setBusy] = useState(false);
  const [notice, setNotice] = useState<NoticeProps | null>(null);

  async function download() {
    await documents.open(compose());
    return null;
  }

  async function share() {
    if (!(await connectivity.isOnline())) return problemNotice('offline');
    return (await documents.share(compose())) ? null : NO_SHARE_SHEET;
  }

  async function run(action: () => Promise<NoticeProps | null>) {
    setBusy(true);
    setNotice(await action().catch(() => FAILED));
    setBusy(false);
  }

  return (
    <>
      {notice && <Notice {...notice} />}
      <Row gap="sm" wrap>
        <Button label="Descargar PDF" disabled={busy} onPress={() => void run(download)} fill />
        <Button
          kind="secondary"
          label="Compartir"
          disabled={busy}
          onPress={() => void run(share)}
          fill
        />
      </Row>
    </>
  );
}
