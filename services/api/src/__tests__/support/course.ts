const page = (chapterId, number, topicId, body) => ({
  chapterId,
  number,
  topicId,
  title: `Título ${number}`,
  body,
});

const question = (id, conceptId, text) => ({
  id,
  conceptId,
  variation: 1,
  text,
  options: ['A 50 km/h', 'A 60 km/h', 'A 70 km/h'],
  correctIndex: 0,
  optionNotes: [null, 'Ese era el límite antiguo.', 'Eso es demasiado.'],
  explanation: 'El límite urbano es 50 km/h.',
  reviewPage: 2,
});

export const BUNDLE = {
  version: 7,
  chapters: [],
  topics: [{ id: 'limites', chapterId: 2, title: 'Límites', page: 1 }],
  concepts: [
    {
      id: 'urbano',
      topicId: 'limites',
      title: 'Límite urbano',
      rule: 'En la ciudad el máximo es 50 km/h.',
    },
  ],
  questions: [
    question('urbano-1', 'urbano', '¿A cuánto puedes ir en la ciudad?'),
    question('rural-1', 'rural', '¿A cuánto puedes ir en el campo?'),
  ],
  pages: [
    page(1, 2, 'siniestros', 'Una página de otro capítulo. '.repeat(100)),
    page(2, 1, 'limites', 'La introducción del tema.'),
    page(2, 2, 'limites', 'A menor velocidad, un atropello es menos grave.'),
  ],
  signs: [],
  routes: [],
  guide: [],
  pictures: {},
};
