import { signGallery } from '../drawing/sign-gallery';
import type { Pictures } from '../drawing/svg';

export const pictures: Pictures = {
  'c6-senales-familias': signGallery({
    'RPO-2a': 'Reglamentaria:\nmanda',
    'PG-1a': 'De advertencia:\navisa un peligro',
    'IE-1a': 'Informativa:\norienta',
    'PT-4': 'Transitoria:\nseñala una obra',
  }),
  'c6-senales-sin-orla': signGallery({
    'RPI-2': 'Pare',
    'RPI-1': 'Ceda el paso',
    'RO-6a': 'Paso obligado',
    'RO-15': 'Solo bicicletas',
    'RA-1a': 'Permitido virar\ncon luz roja',
    'RA-2': 'Estacionamiento\nreservado',
  }),
  'c6-senales-prohibiciones': signGallery({
    'RPO-1': 'No entrar',
    'RPO-2a': 'No virar\nizquierda',
    'RPO-2b': 'No virar\nderecha',
    'RPO-2c': 'No virar en U',
    'RPO-17': 'No bloquear\ncruce',
    'RPO-18': 'Silencio',
  }),
  'c6-senales-inicio-y-fin': signGallery({
    'RPO-3': 'No adelantar',
    'RR-9': 'Fin restricción',
  }),
  'c6-senales-vehiculos-prohibidos': signGallery({
    'RPO-5': 'No vehículos\nde carga',
    'RPO-7': 'No buses',
    'RPO-9': 'No motos',
    'RPO-8': 'No bicicletas',
    'RPO-10': 'No maquinaria\nagrícola',
    'RPO-11': 'No tracción\nanimal',
  }),
  'c6-senales-vias-exclusivas': signGallery({
    'RO-15': 'Solo bicicletas',
    'RO-10': 'Solo motos',
    'RO-12': 'Solo transporte\npúblico',
    'RO-11a': 'Vía segregada\nde buses',
    'RO-13b': 'Motorizados\ny ciclos',
    'RO-14a': 'Peatones\ny ciclos',
  }),
  'c6-senales-medidas': signGallery({
    'RR-1': 'Velocidad\nmáxima',
    'RR-6': 'Altura máxima',
    'RR-7': 'Ancho máximo',
    'RR-8': 'Largo máximo',
    'RR-4': 'Peso máximo',
    'RR-5': 'Peso máximo\npor eje',
  }),
  'c6-senales-obligaciones': signGallery({
    'RO-3': 'Dirección\nobligada',
    'RO-2a': 'Mantenga\nsu derecha',
    'RO-2b': 'Pesados, por\nla derecha',
    'RO-9': 'Luces\nencendidas',
    'RO-5': 'Tránsito\nde peatones',
    'RPI-3': 'Pare niños',
  }),
  'c6-senales-pasos': signGallery({
    'RO-6b': 'Paso obligado\nizquierda',
    'RO-6a': 'Paso obligado\nderecha',
    'RO-6c': 'Paso vértice',
    'RO-6d': 'Minirrotonda',
  }),
  'c6-senales-sentidos': signGallery({
    'RO-1a': 'Un solo sentido',
    'RO-1b': 'Ambos sentidos',
    'RO-1c': 'Tránsito\npeatonal',
    'RR-3': 'Circulación en\nambos sentidos',
    'RO-4': 'Preferencia al\nsentido contrario',
  }),
};
