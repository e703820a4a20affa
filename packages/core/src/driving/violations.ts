export type Severity = 'minor' | 'serious';

export interface ViolationRule {
  severity: Severity;
  /** The error's class in the municipal exam (Decreto 170, art. 10 bis), where it has one. */
  municipalClass?: 'leve' | 'grave' | 'reprobatorio';
  endsDrive?: boolean;
  title: string;
  advice: string;
}

const RULES = {
  unsignalledLaneChange: {
    severity: 'minor',
    municipalClass: 'grave',
    title: 'Cambio de pista sin señalizar',
    advice: 'Enciende el intermitente de ese lado antes de cambiarte de pista.',
  },
  unsignalledPullOut: {
    severity: 'minor',
    municipalClass: 'leve',
    title: 'Salida a la pista sin señalizar',
    advice: 'Enciende el intermitente izquierdo antes de dejar la orilla.',
  },
  unsignalledPullOver: {
    severity: 'minor',
    municipalClass: 'leve',
    title: 'Te orillaste sin señalizar',
    advice: 'Enciende el intermitente derecho antes de acercarte a la orilla.',
  },
  unsignalledTurn: {
    severity: 'minor',
    municipalClass: 'leve',
    title: 'Viraje sin señalizar a tiempo',
    advice: 'Señaliza al menos 30 m antes de virar. En una rotonda, antes de tu salida.',
  },
  fastTurn: {
    severity: 'minor',
    title: 'Viraje demasiado rápido',
    advice: 'Frena antes de llegar y vira a unos 20 km/h.',
  },
  solidLine: {
    severity: 'minor',
    municipalClass: 'leve',
    title: 'Cruzaste una línea continua',
    advice: 'Espera a que la línea sea segmentada.',
  },
  wrongLane: {
    severity: 'minor',
    title: 'No tomaste la pista indicada',
    advice: 'Señaliza y cámbiate con tiempo cuando recibas la instrucción.',
  },
  roadsideDriving: {
    severity: 'minor',
    municipalClass: 'leve',
    title: 'Circulaste fuera de la pista',
    advice: 'La berma y la franja de estacionamiento no son para circular.',
  },
  kerbStrike: {
    severity: 'minor',
    municipalClass: 'leve',
    title: 'Tocaste el borde de la calzada',
    advice: 'Suelta el volante y el auto vuelve al centro de su pista.',
  },
  farFromKerb: {
    severity: 'minor',
    municipalClass: 'leve',
    title: 'Quedaste lejos de la cuneta',
    advice: 'Avanza hasta quedar en paralelo, a no más de 30 cm de la cuneta.',
  },
  speeding: {
    severity: 'serious',
    municipalClass: 'reprobatorio',
    title: 'Exceso de velocidad',
    advice: 'Mira el velocímetro y frena antes de llegar a un límite más bajo.',
  },
  missedStop: {
    severity: 'serious',
    municipalClass: 'reprobatorio',
    title: 'No te detuviste en el PARE',
    advice: 'Detente por completo justo antes de la línea, aunque no venga nadie.',
  },
  missedRailwayStop: {
    severity: 'serious',
    municipalClass: 'reprobatorio',
    title: 'No te detuviste ante la vía férrea',
    advice: 'Detente siempre antes de los rieles, mira a ambos lados y escucha.',
  },
  redLight: {
    severity: 'serious',
    municipalClass: 'reprobatorio',
    title: 'Pasaste con luz roja',
    advice: 'Empieza a frenar con la amarilla y espera la verde antes de la línea.',
  },
  failedToYield: {
    severity: 'serious',
    municipalClass: 'grave',
    title: 'No cediste el paso',
    advice: 'Espera a que pasen todos los que tienen la preferencia.',
  },
  pedestrianPriority: {
    severity: 'serious',
    municipalClass: 'grave',
    title: 'No cediste el paso a un peatón',
    advice: 'Detente antes del paso de cebra y espera a que termine de cruzar.',
  },
  unsafeLaneChange: {
    severity: 'serious',
    municipalClass: 'reprobatorio',
    title: 'Le cerraste el paso a otro vehículo',
    advice: 'Deja pasar a quien ya viene por esa pista y cámbiate después.',
  },
  closePass: {
    severity: 'serious',
    municipalClass: 'grave',
    title: 'Pasaste muy cerca de un ciclista',
    advice: 'Deja al menos 1,5 m. Si no hay espacio, espera detrás.',
  },
  wrongWay: {
    severity: 'serious',
    municipalClass: 'grave',
    title: 'Contra el sentido del tránsito',
    advice: 'Usa la pista contraria solo para adelantar, y vuelve enseguida.',
  },
  shoulderPass: {
    severity: 'serious',
    municipalClass: 'reprobatorio',
    title: 'Sobrepasaste por la berma',
    advice: 'Adelanta por la izquierda y nunca fuera de la calzada.',
  },
  prohibitedParking: {
    severity: 'serious',
    municipalClass: 'grave',
    title: 'Estacionaste donde está prohibido',
    advice: 'La línea amarilla y la E tachada prohíben estacionar.',
  },
  missedParking: {
    severity: 'serious',
    title: 'No estacionaste',
    advice: 'Baja la velocidad, entra al espacio marcado y detente ahí.',
  },
  collision: {
    severity: 'serious',
    municipalClass: 'reprobatorio',
    endsDrive: true,
    title: 'Provocaste un siniestro',
    advice: 'Mira lejos y frena apenas algo ocupe tu camino.',
  },
  offRoad: {
    severity: 'serious',
    endsDrive: true,
    title: 'Te saliste de la ruta',
    advice: 'Sigue las instrucciones. Al virar, mantén el volante hasta completar el viraje.',
  },
  timeout: {
    severity: 'serious',
    endsDrive: true,
    title: 'No terminaste a tiempo',
    advice: 'Tienes 6 minutos para llegar a la meta.',
  },
} satisfies Record<string, ViolationRule>;

export type ViolationType = keyof typeof RULES;

export const VIOLATION_RULES: Record<ViolationType, ViolationRule> = RULES;

export const VIOLATION_TYPES = Object.keys(RULES) as ViolationType[];

export interface Violation {
  type: ViolationType;
  /** Seconds from the start of the drive. */
  at: number;
}

/** A stored run may come from a later version of the app, with a type that this one lacks. */
export function getViolationTitle(type: string): string {
  const knownType = VIOLATION_TYPES.find((candidate) => candidate === type);
  return knownType ? RULES[knownType].title : 'Otra falta';
}
