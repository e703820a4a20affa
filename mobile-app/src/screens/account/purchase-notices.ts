import type { NoticeProps } from '../../components/ui';
import type { PurchaseResult } from '../../stores/premium-store';
import { problemNotice } from '../../text/problems';

export const PROCESSING: NoticeProps = {
  tone: 'primary',
  icon: 'time-outline',
  title: 'Procesando',
  detail: 'Premium se activará apenas se confirme tu compra. No tienes que pagar de nuevo.',
};

export function purchaseNotice(result: PurchaseResult): NoticeProps | null {
  switch (result) {
    case 'cancelled':
      return null;
    case 'premium':
      return { tone: 'success', title: 'Premium está activo' };
    case 'processing':
    case 'purchase_pending':
      return PROCESSING;
    case 'nothing_to_restore':
      return { tone: 'neutral', title: 'No hay compras en esta cuenta' };
    case 'store_failed':
      return { title: 'La tienda no respondió', detail: 'Inténtalo de nuevo en unos minutos.' };
    default:
      return problemNotice(result);
  }
}
