import { signGallery } from '../drawing/sign-gallery';
import type { Pictures } from '../drawing/svg';

export const pictures: Pictures = {
  'c6-senales-advertencias': signGallery({
    'PI-4': 'Cruce',
    'PO-3': 'Maquinaria\nagrícola',
    'PO-4': 'Carretelas\nen la vía',
    'PO-5': 'Animales\nen la vía',
    'PO-15': 'Salida de carros\nde bomberos',
    'PI-2': 'Cruz de\nSan Andrés',
  }),
  'c6-senales-proximidad': signGallery({
    'PO-13': 'Proximidad\nde PARE',
    'PO-12': 'Proximidad de\nCeda el paso',
    'PO-11': 'Proximidad\nde semáforo',
    'PI-3': 'Proximidad\nde rotonda',
    'PF-5': 'Altura máxima',
    'PF-4': 'Peso máximo',
  }),
  'c6-senales-curvas': signGallery({
    'PG-1a': 'Curva',
    'PG-2a': 'Curva cerrada',
    'PG-6b': 'Curva\nmuy cerrada',
    'PG-4b': 'Curva y\ncontracurva',
    'PG-5b': 'Contracurva\ncerrada',
    'PG-3a': 'Zona de curvas',
  }),
  'c6-senales-relieve': signGallery({
    'PG-8a': 'Resalto',
    'PG-8b': 'Ubicación\ndel resalto',
    'PG-9': 'Resaltos\nsucesivos',
    'PG-10': 'Badén',
    'PG-7a': 'Bajada fuerte',
    'PG-7c': 'Subida fuerte',
  }),
  'c6-senales-ancho': signGallery({
    'PF-1a': 'Se angosta a\nambos lados',
    'PF-1b': 'Se angosta\na la derecha',
    'PF-2': 'Puente\nangosto',
    'PF-3a': 'Se ensancha a\nambos lados',
    'PF-3b': 'Se ensancha\na la derecha',
    'PF-3c': 'Se ensancha\na la izquierda',
  }),
  'c6-senales-mediana': signGallery({
    'PF-8a': 'Inicio\nde mediana',
    'PF-8b': 'Fin\nde mediana',
    'PO-1': 'Dos sentidos\nde tránsito',
  }),
  'c6-senales-personas': signGallery({
    'PO-7': 'Zona de\npeatones',
    'PO-8': 'Proximidad de\npaso de cebra',
    'PO-9': 'Zona de\nescuela',
    'PO-10': 'Niños\njugando',
    'PO-2': 'Ciclistas\nen la vía',
    'PO-14': 'Cruce de\nciclistas',
  }),
  'c6-senales-terreno': signGallery({
    'PE-2': 'Pavimento\nresbaladizo',
    'PE-9': 'Desnivel\nsevero',
    'PE-3': 'Proyección\nde gravilla',
    'PE-6': 'Ribera sin\nprotección',
    'PE-1': 'Zona de\nderrumbes',
    'PE-10': 'Zona de\navalanchas',
  }),
  'c6-senales-entorno': signGallery({
    'PE-8': 'Viento lateral',
    'PE-5': 'Túnel',
    'PE-4': 'Cables de\nalta tensión',
    'PE-7': 'Aeropuerto\no aeródromo',
    'PE-11': 'Barrera',
    'PE-12': 'Peligro',
  }),
};
