id: t4-emociones
title: Equilibrio emocional
pages:
  - key: juventud
    title: Juventud y riesgo
    body: |
      La licencia se entrega a los 18 años, y por excepción a los 17, porque a esa edad se espera que sepas decidir y frenar tus impulsos. Aun así, las personas jóvenes participan en más siniestros. No les faltan reflejos ni vista: **perciben menos riesgo del que hay**.

      En esa etapa pesan la necesidad de afirmarse compitiendo, las ganas de lucirse ante el grupo y la publicidad que celebra el peligro. Cinco factores explican que lo acepten con más facilidad:

      1. **Actitud.** No ven la conducción como algo peligroso.
      2. **Atribución.** Creen manejar mejor que el resto y culpan a los demás de los errores.
      3. **Poca experiencia.** Aún no saben dónde está su límite, y les cuesta más corregir un error.
      4. **Nivel de control.** Confían demasiado en que dominarán el auto en un apuro.
      5. **Baja percepción del riesgo.** No reconocen como peligrosas conductas que sí lo son, como conducir tras beber.

      > Basta un poco más de velocidad para superar lo que tu cerebro alcanza a procesar.
  - key: madurez
    title: Lo que pide una conducción madura
    body: |
      Saber mover el auto es la parte fácil. Conducir con seguridad exige siete cualidades personales, y conviene conocerlas por su nombre:

      - **Raciocinio y decisión.** Interpretar lo que pasa y resolver a tiempo.
      - **Adaptación a la realidad.** Distinguir qué conducta cabe en cada contexto. Lo que hace un piloto en un autódromo no cabe en una calle.
      - **Identidad.** Tener claro quién eres, qué valoras y cuáles son tus limitaciones. Quien todavía las busca puede querer probar cuánto da el auto.
      - **Autocontrol.** Dominar la rabia aunque el error sea del otro, y sostener la atención cuando suena el celular. La agresividad te hace juzgar mal y decidir por impulso.
      - **Responsabilidad.** Cumplir las normas y hacerte cargo de las consecuencias de tus actos.
      - **Empatía.** Ponerte en el lugar de los demás, con tolerancia y generosidad, en especial ante peatones, ciclistas y motociclistas.
      - **Manejo de la presión social.** Decidir por tu cuenta cuando llevas compañía.
  - key: grupo
    title: Cuando llevas compañía
    body: |
      En grupo hacemos cosas que no haríamos a solas. Se llama **presión del grupo** a esa influencia que te lleva a actuar como los demás quieren, y hace que conducir con amistades te **exija más** que conducir sin compañía.

      A veces es abierta: «acelera», «cabemos todos», «no seas cobarde». Suele subir de tono si tus acompañantes bebieron o consumieron drogas, aunque tú no hayas probado nada. Otras veces nadie dice una palabra y basta su presencia. Para notarla, pregúntate:

      - ¿Manejo distinto cuando voy con estas personas?
      - ¿Estoy tratando de impresionarlas?
      - ¿Me da miedo equivocarme y que se rían?

      La presión del grupo **también puede ser positiva**. Si tus amistades valoran la seguridad, te empujarán a ponerte el cinturón, a ir más despacio o a entregar las llaves.

      > Al volante decides tú. Ser una persona conductora autónoma incluye saber decir que no y aguantar la broma.
  - key: impulso-y-culpa
    title: Actuar sin pensar y culpar al resto
    body: |
      Hay cinco conductas que favorecen los siniestros: la impulsividad, no asumir la culpa, la represión, la formación de reacción y la validación. Empecemos por las tres primeras.

      ### Impulsividad

      Es actuar **sin pensar** en las consecuencias, como cruzar dos pistas de golpe al ver tu salida. Sorprendes a los demás y puedes perder el control.

      ### No asumir la culpa

      Es tener un pretexto para todo: el otro frenó mal, la señal estaba escondida. Irrita al resto, pero el daño mayor es que **no aprendes**. Quien no reconoce su parte no cambia, por muchos años que conduzca.

      ### Represión

      Es **apartar de la mente un riesgo que conoces**, porque estorba tu objetivo. Oscureció, el pavimento brilla de escarcha y lo sabes, pero quieres llegar a las ocho y sigues igual de rápido. Quien lo hace seguido pierde conciencia del peligro y se arriesga cada vez más. El remedio es mirar la realidad como es, aunque te obligue a llegar tarde.
  - key: aparentar
    title: Conducir para demostrar algo
    body: |
      Dos conductas de riesgo se parecen por fuera, porque en ambas alguien maneja para los demás. Se distinguen por lo que la persona siente.

      ### Formación de reacción

      Aparece en personas **tímidas o con miedo al ridículo**. Se sienten inseguras, pero quieren parecer audaces, y exageran hacia el lado contrario: conducen con agresividad u osadía para ganarse un elogio. Detrás de una maniobra temeraria puede haber pura inseguridad.

      ### Validación

      Es la necesidad de **probar lo competente que eres**. Tiene dos caras:

      - lucirse ante los acompañantes, muchas veces explicándoles en voz alta cómo se maneja de verdad;
      - **defender tu derecho a toda costa**, como acelerar hacia quien no te cedió el paso.

      Quien se cree superior, o con más derechos que el resto, termina tomando las maniobras ajenas como **desafíos o provocaciones**, y responde a ellas. Tener la preferencia no sirve de nada si para demostrarlo provocas un choque.
concepts:
  - id: c4-jovenes-riesgo
    title: Personas jóvenes al volante
    rule: Las personas jóvenes sufren más siniestros porque perciben poco el riesgo, sobrevaloran su capacidad y tienen poca experiencia.
    source: pp. 45-46
    page: juventud
    questions:
      - variation: 1
        text: ¿Qué rasgo ayuda a explicar que las personas jóvenes participen en más siniestros?
        answer: Evalúan los peligros como menores de lo que son
        wrong:
          - text: Aún no terminan de desarrollar su campo visual
            note: A esa edad la vista ya maduró; lo que falla es la evaluación del riesgo.
          - text: Desconfían de su capacidad para dominar el auto
            note: Lo habitual es lo contrario, que la sobrevaloren.
        explanation: Quien no ve una situación como peligrosa no toma precauciones, y acepta riesgos que otra persona evitaría.
      - variation: 2
        situation: true
        text: Tu primo de 19 años dice «sé que esa curva es peligrosa, pero si el auto se me va, yo lo saco». ¿Qué factor de riesgo muestra?
        answer: Un nivel de control sobrevalorado
        wrong:
          - text: Una actitud que niega que conducir sea peligroso
            note: Sí reconoce el peligro; lo que falla es su idea de que podrá dominarlo.
          - text: Una atribución equivocada de los errores
            note: Ese factor consiste en culpar a los demás, y en su frase no culpa a nadie.
        explanation: Creer que dominarás el vehículo en una emergencia te lleva a aceptar riesgos incluso cuando los ves.
      - variation: 3
        situation: true
        text: Tienes 18 años, buena vista y licencia nueva. ¿Por qué ir apenas un poco más rápido de la cuenta es más riesgoso para ti que para alguien con años de práctica?
        answer: Porque aún no sabes dónde está tu límite
        wrong:
          - text: Porque tus reacciones simples todavía son lentas
            note: En las reacciones simples las personas jóvenes suelen ser las más rápidas.
          - text: Porque tu campo visual aún no termina de crecer
            note: Tu campo visual es normal; lo que falta es experiencia para aprovecharlo.
        explanation: Un pequeño exceso basta para sobrepasar lo que el cerebro procesa. Sin experiencia no sabes cuándo ocurre, y te cuesta más corregir el error.
  - id: c4-madurez
    title: Cualidades para conducir
    rule: Conducir con seguridad exige raciocinio, adaptación a la realidad, identidad, autocontrol, responsabilidad, empatía y manejo de la presión social.
    source: pp. 45-48
    page: madurez
    questions:
      - variation: 1
        situation: true
        text: Tienes claro que todavía te cuesta manejar en cuestas y lo aceptas sin necesidad de probar lo contrario. ¿Qué requisito de la conducción segura muestras?
        answer: La identidad
        wrong:
          - text: El autocontrol
            note: Consiste en dominar la irritación y sostener la atención.
          - text: La empatía
            note: Consiste en ponerte en el lugar de las demás personas.
        explanation: Tener identidad es saber quién eres, qué sabes y qué limitaciones tienes. Quien las conoce no necesita buscarlas en la vía.
      - variation: 2
        situation: true
        text: Un vecino corre en autódromo los domingos y, muy tranquilo, toma las esquinas del barrio con la misma técnica. ¿Qué capacidad le falta?
        answer: La de adaptarse a la realidad
        wrong:
          - text: La de manejar la presión social
            note: Nadie lo está empujando a conducir así.
          - text: La de controlar sus emociones
            note: No actúa por rabia; lo que no distingue es el contexto.
        explanation: Adaptarse a la realidad es reconocer qué conducta corresponde a cada lugar. La calle se comparte y tiene otras reglas que un circuito.
      - variation: 3
        situation: true
        text: Un colectivo te encierra y sientes que te sube la rabia. Además de empujarte a actuar por impulso, ¿qué efecto tiene perder el autocontrol?
        answer: Deforma lo que percibes de la situación
        wrong:
          - text: Agudiza tus sentidos por un rato
            note: La rabia da sensación de alerta, pero empeora la percepción.
          - text: Te hace ver la escena como un espectador
            note: Esa pasividad es una reacción al estrés excesivo, no a la agresividad.
        explanation: La agresividad deforma tu lectura de lo que ocurre. Por eso hay que dominarla incluso cuando el error fue del otro.
  - id: c4-presion-grupo
    title: La presión del grupo
    rule: Tus acompañantes influyen en cómo conduces, para mal o para bien, y por eso ir en grupo te exige más que ir a solas.
    source: pp. 47-48
    page: grupo
    questions:
      - variation: 1
        situation: true
        text: Viajas con tres amigos a Pichilemu. ¿Cuál de estas situaciones es un caso de presión del grupo?
        answer: Vas más lento porque a ellos les importa la prudencia
        wrong:
          - text: Te distraes porque ellos conversan y se ríen muy fuerte
            note: Eso es una distracción; no estás haciendo lo que el grupo desea.
          - text: Te da sueño porque ellos se duermen y nadie te habla
            note: Eso es efecto de la monotonía; nadie te lleva a actuar de cierta manera.
        explanation: La presión del grupo te lleva a hacer lo que los demás desean, y también puede ser positiva. Si ellos valoran la seguridad, juega a tu favor.
      - variation: 2
        situation: true
        text: Llevas a tres compañeros a la playa. Ninguno ha bebido ni comenta cómo manejas, pero vas más rápido que cuando viajas sin compañía. ¿Cuenta eso como presión del grupo?
        answer: Sí, su sola presencia basta para ejercerla
        wrong:
          - text: No, si nadie te lo pide es impulsividad tuya
            note: El deseo de impresionar o el temor a las bromas actúan sin que nadie hable.
          - text: No, si nadie te lo pide es percepción selectiva
            note: Esa filtra lo que notas del camino; no explica que manejes distinto con compañía.
        explanation: En compañía hacemos cosas que no haríamos a solas. Manejar distinto cuando llevas gente es la señal para revisar tus motivos.
      - variation: 3
        situation: true
        text: No bebiste y te toca llevar a casa a cuatro amigos que sí lo hicieron. Comparado con volver sin compañía, ¿qué debes esperar del viaje?
        answer: Más exigencia, porque pueden incitarte a correr
        wrong:
          - text: La misma exigencia, porque tú no has tomado nada
            note: No haber bebido te libra del alcohol, pero no de la influencia del grupo.
          - text: Menos exigencia, porque pueden mantenerte alerta
            note: Un grupo alborotado distrae y presiona más de lo que ayuda.
        explanation: Quienes han bebido suelen opinar con más alboroto y agresividad. Tienes que ir con la decisión tomada de decirles que no.
  - id: c4-asumir-culpa
    title: No asumir la culpa
    rule: Quien culpa a los demás de sus errores no aprende de la experiencia ni corrige su forma de conducir.
    source: p. 48
    page: impulso-y-culpa
    questions:
      - variation: 1
        situation: true
        text: Una colega lleva tres topones en un año y para cada uno tiene un pretexto. ¿Qué consecuencia trae esa actitud para su conducción?
        answer: Los años al volante no la harán conducir mejor
        wrong:
          - text: Tapará su timidez con maniobras osadas
            note: Eso es la formación de reacción, que nace del miedo al ridículo.
          - text: Perderá confianza y dudará en cada maniobra
            note: Los pretextos protegen su confianza; lo que impiden es que cambie.
        explanation: Si la culpa es de otros, no hay nada que corregir, y los mismos errores se repiten.
      - variation: 2
        situation: true
        text: El auto de adelante frenó de golpe y casi lo chocas. ¿Qué reflexión te hace progresar más como persona conductora?
        answer: «Algo hice yo que me dejó sin margen»
        wrong:
          - text: «Debo cuidarme de quienes frenan mal»
            note: Suena prudente, pero deja todo el error en el otro y no revisa tu distancia.
          - text: «Reaccioné bien y alcancé a parar a tiempo»
            note: Que esta vez alcanzaras no corrige lo que te dejó tan cerca.
        explanation: Para mejorar hay que ver la parte propia en lo que pasó, aunque la otra persona también se haya equivocado.
      - variation: 3
        text: Alguien lleva 20 años conduciendo y comete los mismos errores que al empezar, porque nunca los ha visto como propios. ¿Qué conducta de riesgo es esa?
        answer: No asumir la culpa
        wrong:
          - text: La formación de reacción
            note: Esa consiste en tapar la inseguridad con osadía.
          - text: La represión
            note: Esa consiste en apartar de la mente un peligro para lograr un objetivo.
        explanation: Los años al volante enseñan cuando reconoces tus errores. Sin eso, el aprendizaje se detiene.
  - id: c4-represion
    title: La represión
    rule: Reprimir es apartar de la mente un riesgo conocido porque estorba tu objetivo, y lleva a arriesgarse cada vez más.
    source: p. 49
    page: impulso-y-culpa
    questions:
      - variation: 1
        situation: true
        text: Ves escarcha en el camino y sabes que resbala, pero quieres llegar a tiempo a Osorno, así que prefieres no pensar en eso y sigues igual. ¿Qué conducta es esa?
        answer: Represión
        wrong:
          - text: Impulsividad
            note: La persona impulsiva no alcanza a prever las consecuencias; tú sí las conoces.
          - text: Validación
            note: No intentas demostrarle nada a nadie, sino llegar a la hora.
        explanation: Conoces el riesgo, pero lo sacas de tu conciencia porque se interpone en lo que quieres lograr.
      - variation: 2
        text: Entre las conductas que favorecen los siniestros, ¿en qué consiste la represión?
        answer: En ignorar un peligro conocido porque estorba tus planes
        wrong:
          - text: En aguantarte la rabia hasta que terminas por estallar
            note: Es el uso cotidiano de la palabra; al conducir, lo que se reprime es la idea del riesgo.
          - text: En castigar con tu auto a quien comete una falta
            note: Responder a los demás como si te provocaran es propio de la validación.
        explanation: La mente deja de lado los pensamientos que impiden alcanzar una meta, como que el espacio para adelantar es escaso.
      - variation: 3
        situation: true
        text: Para cumplir sus horarios, un repartidor se acostumbró a no pensar en el peligro de adelantar con poco espacio. ¿Qué le ocurrirá con el tiempo?
        answer: Tendrá cada vez menos conciencia del riesgo
        wrong:
          - text: Acumulará tensión hasta reaccionar con pánico
            note: La represión frecuente apaga la conciencia del riesgo en vez de agrandarla.
          - text: Verá el riesgo igual y tardará más en reaccionar
            note: Lo que se deteriora es justamente su capacidad de ver el riesgo.
        explanation: Reprimir a menudo reduce la conciencia del riesgo y aumenta la tendencia a correrlo, con lo que sube mucho la probabilidad de un siniestro.
  - id: c4-formacion-reaccion
    title: Formación de reacción
    rule: En la formación de reacción, una persona tímida o insegura compensa lo que siente conduciendo de forma osada o agresiva.
    source: p. 49
    page: aparentar
    questions:
      - variation: 1
        text: ¿Qué es la «formación de reacción» en una persona conductora?
        answer: Tapar su inseguridad con osadía
        wrong:
          - text: Automatizar sus respuestas con la práctica
            note: El nombre engaña, pues no es un entrenamiento, sino una conducta de riesgo.
          - text: Responder a un imprevisto sin pensar
            note: Actuar sin prever las consecuencias es la impulsividad.
        explanation: La persona se siente insegura y quiere parecer lo contrario, así que exagera y termina conduciendo con agresividad.
      - variation: 2
        situation: true
        text: Tu amigo Tomás es tímido, maneja con miedo y teme que se burlen de él. Justamente por eso, sale picando de cada semáforo. ¿Qué mecanismo actúa?
        answer: La formación de reacción
        wrong:
          - text: La percepción selectiva
            note: Ese es el filtro que te hace ver lo que esperas encontrar.
          - text: La impulsividad
            note: Su conducta no nace de la falta de reflexión, sino de querer ocultar el miedo.
        explanation: Cuando chocan la inseguridad y el deseo de parecer audaz, uno de los dos puede crecer en exceso y mandar sobre la conducción.
      - variation: 3
        text: ¿En qué personas tiende a aparecer el mecanismo llamado formación de reacción?
        answer: En las que temen quedar en ridículo
        wrong:
          - text: En las que se sienten superiores al resto
            note: Sentirse superior o con más derechos es propio de la validación.
          - text: En las que andan siempre apuradas
            note: El apuro favorece la represión de los riesgos.
        explanation: Nace de un conflicto entre sentirse inseguro y querer parecer seguro, típico de las personas tímidas.
  - id: c4-validacion
    title: La validación
    rule: Validarse es conducir para demostrar competencia o defender el propio derecho a toda costa, y lleva a tomar las acciones ajenas como provocaciones.
    source: p. 49
    page: aparentar
    questions:
      - variation: 1
        situation: true
        text: Tienes la preferencia y ves con tiempo que otro auto no va a cederte el paso. Decides acelerar «porque el derecho es mío». ¿Qué conducta de riesgo muestras?
        answer: La validación
        wrong:
          - text: La represión
            note: Esa aparta un riesgo de la mente para cumplir una meta, como llegar a la hora.
          - text: La formación de reacción
            note: Esa nace de la timidez, no de sentirse con más derecho.
        explanation: Defender tu derecho a toda costa es una manera de validarte. La preferencia no evita el choque.
      - variation: 2
        text: ¿Cómo tiende a interpretar las maniobras de los demás una persona que busca validarse al volante?
        answer: Como desafíos a los que debe responder
        wrong:
          - text: Como ejemplos que debe imitar para encajar
            note: Se siente superior al resto, así que no busca modelos.
          - text: Como amenazas de las que debe alejarse
            note: En vez de apartarse, tiende a responderles.
        explanation: Quien se cree mejor o con más derechos se toma como algo personal lo que hacen los otros, y al responder aumenta el riesgo.
      - variation: 3
        situation: true
        text: Vas de acompañante. ¿Qué frase de quien conduce delata la conducta llamada validación?
        answer: «Fíjate bien, así se toma una curva»
        wrong:
          - text: «Avísame si viene alguien por tu lado»
            note: Pedir que te confirmen algo no es validarse en el sentido de esta conducta.
          - text: «No fue culpa mía, la señal no se veía»
            note: Esa frase corresponde a no asumir la culpa.
        explanation: Quien se valida quiere que sus acompañantes noten lo bien que maneja, y suele reforzar la maniobra con palabras.
