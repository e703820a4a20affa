import { place, rect } from '../../drawing/svg';
import type { Entry } from '../entry';
import { BLUE, GREEN, legend, line } from '../ink';
import { arrow } from '../pictograms/arrows';
import { camera, letterE, radar, tollBooth } from '../pictograms/objects';
import { adultWithChild, walker } from '../pictograms/people';
import { bicycle, bus, busStop, carEndOn, motorcycle, truckEndOn } from '../pictograms/vehicles';
import { ended, panel, square } from '../shapes';

const laneFor = (vehicle: string) =>
  line('M-38-40V-2', 6) + place({ x: 8, y: -22, scale: 0.85 }, vehicle);

const laneOpening = line('M-30 6 38 40', 6, '12.8 3');

const cycleLane = square(BLUE, laneFor(bicycle), laneOpening);

const zone30 = panel(
  BLUE,
  92,
  116,
  place({ x: -24, y: -23, scale: 0.62 }, walker),
  place({ x: 15, y: -32, scale: 0.56 }, carEndOn),
  place({ x: 13, y: 5, scale: 0.6 }, bicycle),
  legend(['ZONA 30'], 38, 19),
);

export const facilities: Entry[] = [
  {
    code: 'IE-1a',
    name: 'Estacionamiento permitido',
    meaning:
      'En este lugar puedes estacionar. Revisa si una placa fija horarios u otras condiciones.',
    face: square(BLUE, place({ scale: 1.1 }, letterE)),
  },
  {
    code: 'IE-1b',
    name: 'Estacionamiento de bicicletas',
    meaning:
      'Señala un lugar para dejar bicicletas. No lo ocupes ni tapes su acceso con tu vehículo.',
    face: square(
      BLUE,
      place({ x: -3, y: 17 }, bicycle),
      place({ x: 29, y: -28, scale: 0.48 }, letterE),
    ),
  },
  {
    code: 'IO-1',
    name: 'Plaza de peaje',
    meaning:
      'Te acercas a un lugar de cobro de peaje. Baja la velocidad y elige tu caseta con tiempo.',
    face: square(BLUE, tollBooth),
  },
  {
    code: 'IO-2',
    name: 'Plaza de pesaje',
    meaning:
      'Más adelante se controla el peso de los vehículos pesados. Atiende a los camiones que frenan para entrar o que vuelven a la ruta.',
    face: square(
      GREEN,
      place({ y: -12, scale: 1.1 }, truckEndOn),
      line('M-36 23H36M0 23V37M-22 38H22', 6),
    ),
  },
  {
    code: 'IO-3a',
    name: 'Parada de buses',
    meaning:
      'Aquí los buses toman y dejan pasajeros. No estaciones a menos de 20 m y pasa despacio, porque alguien puede cruzar por delante del bus.',
    face: square(GREEN, busStop),
  },
  {
    code: 'IO-3b',
    name: 'Parada de taxicolectivos',
    meaning:
      'Aquí los colectivos toman y dejan pasajeros. Deja libre el espacio y cuenta con que se detengan o partan.',
    face: square(
      GREEN,
      rect(-8, -42, 16, 6),
      place({ y: -14, scale: 0.95 }, carEndOn),
      legend(['PARADA'], 28, 23),
    ),
  },
  {
    code: 'IO-3c',
    name: 'Parada mixta',
    meaning:
      'En esta parada se detiene más de un tipo de transporte público. No estaciones junto a ella y atiende a quienes suben y bajan.',
    face: square(GREEN, place({ y: -24 }, bus), legend(['PARADA', 'MIXTA'], 21, 22)),
  },
  {
    code: 'IO-4',
    name: 'Pista solo buses',
    meaning:
      'Comienza una pista exclusiva para buses. Entra en ella únicamente para virar, y donde su línea sea segmentada.',
    face: square(GREEN, laneFor(bus), laneOpening),
  },
  {
    code: 'IO-5',
    name: 'Vía perpendicular con pista solo buses',
    meaning:
      'La calle que vas a cruzar tiene una pista exclusiva para buses, que van hacia donde apunta la flecha. Si viras, toma una de las otras pistas.',
    face: square(
      GREEN,
      laneFor(bus),
      arrow({ x: 29, y: 3, turn: 90 }, 'H-22', 5),
      legend(['PISTA SOLO', 'BUSES'], 30, 15),
    ),
  },
  {
    code: 'IO-6',
    name: 'Control fotográfico',
    meaning:
      'En esta zona hay cámaras que registran infracciones, como el uso indebido de una pista de buses. Respeta las señales igual que ante un fiscalizador.',
    face: square(
      BLUE,
      place({ y: -25 }, camera),
      legend(['ZONA DE', 'CONTROL', 'FOTOGRÁFICO'], 22, 13.5),
    ),
  },
  {
    code: 'IO-7a',
    name: 'Inicio ciclobanda',
    meaning:
      'Comienza una franja de la calzada reservada para bicicletas. No circules, no te detengas ni estaciones sobre ella.',
    face: cycleLane,
  },
  {
    code: 'IO-7b',
    name: 'Fin ciclobanda',
    meaning:
      'Termina la franja reservada para bicicletas. Desde aquí compartes la pista con los ciclistas: dales espacio.',
    face: ended(cycleLane),
  },
  {
    code: 'IO-7c',
    name: 'Fin ciclovía',
    meaning: 'Aquí se acaba la ciclovía. Atiende a los ciclistas que se incorporan a la calzada.',
    face: square(BLUE, place({ y: -22 }, bicycle), legend(['FIN', 'CICLOVÍA'], 26, 18)),
  },
  {
    code: 'IO-8',
    name: 'Zona compartida peatones-biciclos',
    meaning:
      'Peatones y ciclistas usan el mismo espacio, sin separación. Si pedaleas, anda despacio y cuida a quienes caminan.',
    face: square(
      BLUE,
      place({ y: -25, scale: 0.82 }, bicycle),
      place({ y: 22, scale: 0.66 }, adultWithChild),
    ),
  },
  {
    code: 'IO-9',
    name: 'Control con cámara',
    meaning:
      'En este tramo la velocidad se fiscaliza con equipos automáticos. Mira tu velocímetro y mantente dentro del límite.',
    face: square(
      GREEN,
      place({ x: -21, y: -24 }, radar),
      place({ x: 25, y: -36, scale: 0.4 }, carEndOn),
      place({ x: 25, y: -13, scale: 0.42 }, motorcycle),
      legend(['CONTROL DE', 'VELOCIDAD'], 25, 15),
    ),
  },
  {
    code: 'IO-10a',
    name: 'Zona de espera adelantada de motos',
    meaning:
      'Ante el semáforo hay un espacio para que las motos esperen delante de los autos. Con luz roja, detente antes de él y déjalo libre.',
    face: panel(
      GREEN,
      98,
      116,
      line('M-38-47H38M-38-17H38M0-17V18', 2.5),
      ...[-20, 20].map(
        (x) =>
          place({ x, y: -31, scale: 0.42 }, motorcycle) + place({ x, y: 1, scale: 0.46 }, carEndOn),
      ),
      legend(['ZONA ESPERA', 'MOTOS'], 37, 12.5),
    ),
  },
  {
    code: 'IO-11a',
    name: 'Zona 30',
    meaning:
      'Entras a un barrio de tránsito calmado, donde conviven peatones, ciclistas y autos. Circula a 30 km/h como máximo.',
    face: zone30,
  },
  {
    code: 'IO-11b',
    name: 'Fin zona 30',
    meaning:
      'Sales del sector de tránsito calmado. Desde aquí respeta el límite urbano general o el que fije la próxima señal.',
    face: ended(zone30),
  },
];
