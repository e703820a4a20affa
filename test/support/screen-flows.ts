import { DAY_MS } from '@pista-b/core/calendar';
import { History } from '../../dev/learners/history';
import { course } from './course';

const chapter = course.chapter(1);
const [topic] = chapter.topics;
const [concept] = topic.concepts;
const [question] = concept.questions;

function createCompletedProfile() {
  const missedQuestions = chapter.concepts.slice(0, 5).map(({ questions }) => questions[0]);
  const history = new History(course, Date.now() - 2 * DAY_MS)
    .master(course.topics)
    .at(Date.now() - DAY_MS)
    .passRoutes('single')
    .passExam('mock')
    .passExam('mock')
    .passExam('mock')
    .passRoutes('exam')
    .passExam('final')
    .session(missedQuestions, () => false);
  return { premium: true, history: history.records };
}

const NEW_PROFILE = {};
const COMPLETED_PROFILE = createCompletedProfile();

/**
 * Paths that together visit every screen, for the browser and the native tests. A flow starts on
 * Home as `profile`, or on Welcome without one. Each step taps the controls whose names start with
 * `taps`, and then expects `text`.
 */
export const SCREEN_FLOWS = [
  {
    name: 'sign-in',
    steps: [
      { taps: [], text: 'herramienta educativa independiente' },
      { taps: ['Crear cuenta gratis', /^Crear cuenta$/], text: 'Escribe un correo' },
      { taps: ['Volver', 'Ya tengo cuenta'], text: 'Inicia sesión' },
      { taps: ['Olvidé mi contraseña'], text: 'Recupera tu cuenta' },
    ],
  },
  {
    name: 'home',
    profile: NEW_PROFILE,
    steps: [
      { taps: [], text: 'Siguiente paso' },
      { taps: ['Tu camino'], text: 'Vas aquí' },
      { taps: ['Volver', '¿Cuándo es tu examen?'], text: 'Fecha de tu examen' },
      { taps: ['Volver', 'Tutor con IA'], text: 'Pista B Premium' },
      { taps: ['Salir', 'Ajustes'], text: 'Plan gratis' },
      { taps: ['Eliminar cuenta'], text: '¿Eliminar tu cuenta?' },
    ],
  },
  {
    name: 'empty states',
    profile: NEW_PROFILE,
    steps: [
      { taps: ['Progreso'], text: 'Nada por reforzar' },
      { taps: ['Práctica'], text: '0 de 14 rutas aprobadas' },
      { taps: ['Exámenes'], text: 'El primero es gratis' },
      { taps: ['Examen Final'], text: 'Aún está bloqueado' },
      { taps: ['Volver', /^Teoría$/, 'Mis errores'], text: 'Sin errores pendientes' },
      { taps: ['Volver', 'Buscar'], text: 'Páginas, conceptos y señales' },
    ],
  },
  {
    name: 'theory',
    profile: NEW_PROFILE,
    steps: [
      { taps: [/^Teoría$/], text: 'Capítulos' },
      { taps: [chapter.title], text: '0% dominado' },
      { taps: ['Nuevo'], text: 'aún no te preguntamos' },
      { taps: ['Volver', topic.title], text: 'Tema del capítulo 1' },
      { taps: ['Leer tema'], text: 'Pág. 1 de' },
      { taps: ['Índice'], text: 'Índice del capítulo 1' },
    ],
  },
  {
    name: 'drill',
    profile: COMPLETED_PROFILE,
    steps: [
      { taps: [/^Teoría$/, 'Mis errores'], text: 'Practicar mis errores' },
      { taps: [concept.title], text: 'Para dominarlo' },
      { taps: ['Volver', question.text], text: 'Incorrecto' },
      { taps: ['Volver', 'Practicar mis errores'], text: '1/5' },
      { taps: [question.options[question.correctIndex]], text: '¡Correcto!' },
      { taps: ['Repasar pág.'], text: 'Listo' },
    ],
  },
  {
    name: 'guide',
    profile: NEW_PROFILE,
    steps: [
      { taps: [/^Teoría$/, 'Guía'], text: course.guide[1].title },
      { taps: [course.guide[0].title], text: 'Siguiente' },
      { taps: ['Volver', 'Señales'], text: 'RPI-2' },
      { taps: [/RPI-2/], text: 'Señal RPI-2' },
      { taps: ['Volver', 'Distancia'], text: '36,9 m' },
    ],
  },
  {
    name: 'driving',
    profile: COMPLETED_PROFILE,
    steps: [
      { taps: ['Práctica', 'Examen práctico'], text: 'Comenzar examen' },
      { taps: ['Volver', course.routes[0].title], text: 'Comenzar ruta' },
      { taps: ['Comenzar ruta'], text: 'Acelerar' },
      { taps: ['Pausar'], text: 'En pausa' },
    ],
  },
  {
    name: 'psychometric',
    profile: NEW_PROFILE,
    steps: [
      { taps: ['Práctica', 'Tests psicométricos'], text: 'Punteado' },
      { taps: ['Reacción'], text: 'Cómo se hace' },
      { taps: ['Comenzar calentamiento'], text: 'Freno' },
      { taps: ['Salir'], text: 'Test interrumpido' },
      { taps: ['Volver', 'Palanca', 'Comenzar calentamiento'], text: 'Calentamiento' },
      { taps: ['Salir', 'Volver', 'Punteado', 'Comenzar calentamiento'], text: 'Calentamiento' },
    ],
  },
  {
    name: 'exams',
    profile: COMPLETED_PROFILE,
    steps: [
      { taps: ['Exámenes'], text: 'Últimos resultados' },
      { taps: ['37 de 38'], text: 'Resultado del Examen Final' },
      { taps: ['Ver certificado'], text: 'Certificado de preparación' },
      { taps: ['Volver', 'Salir', 'Rendir un ensayo'], text: 'La corrección llega al final' },
      { taps: ['Comenzar ensayo'], text: '1 de 35' },
      { taps: ['Revisar y entregar'], text: 'Tienes 35 preguntas sin responder' },
    ],
  },
  {
    name: 'progress',
    profile: COMPLETED_PROFILE,
    steps: [
      { taps: ['Tutor con IA'], text: 'Toca un concepto' },
      { taps: [concept.title], text: 'Este texto lo escribió una IA' },
      { taps: ['Volver', 'Volver', 'Progreso'], text: 'Racha actual' },
      { taps: ['Ver los 5 conceptos'], text: 'Reforzar ahora' },
      { taps: ['Volver', /^Ver los \d+ resultados/], text: 'Ruta 14' },
      { taps: ['Examen práctico'], text: 'Examen aprobado' },
    ],
  },
];
