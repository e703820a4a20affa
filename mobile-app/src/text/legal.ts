export const DISCLAIMER =
  'Pista B es una herramienta educativa independiente, sin vínculo con CONASET, las municipalidades ni otro organismo público. No reemplaza los manuales oficiales, las clases de conducción ni los exámenes municipales, y no garantiza que apruebes.';

export const SOURCES_NOTE =
  'El curso se basa en el Libro para la Conducción en Chile (CONASET, febrero de 2026), la Ley de Tránsito y el Manual de Señalización de Tránsito. Fue escrito y contrastado con el libro por modelos de inteligencia artificial, y no lo ha revisado un instructor. Si algo difiere, valen las fuentes oficiales: búscalas en conaset.cl.';
