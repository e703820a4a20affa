import type { SignFamily } from '@pista-b/core/course';

export const SIGN_FAMILY_LABELS: Record<SignFamily, { name: string; description: string }> = {
  reglamentaria: {
    name: 'Reglamentarias',
    description:
      'Fijan prioridades, prohibiciones y obligaciones. No respetarlas es una infracción.',
  },
  advertencia: {
    name: 'De advertencia',
    description: 'Avisan de un peligro que viene, para que alcances a prepararte.',
  },
  informativa: {
    name: 'Informativas',
    description: 'Te orientan: muestran rutas, destinos, lugares y servicios.',
  },
  transitoria: {
    name: 'Transitorias',
    description: 'Anuncian trabajos y desvíos, y rigen mientras duren.',
  },
};
