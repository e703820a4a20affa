id: t4-salud
title: Salud y medicamentos
pages:
  - key: enfermedades
    title: Conducir con una enfermedad
    body: |
      La regla de partida es simple: **si no te sientes bien, no conduzcas**. Hasta un resfrío da sueño y quita concentración.

      Los **trastornos neurológicos** son los de mayor riesgo de siniestro. Les siguen la adicción a medicamentos y la diabetes. Otros ejemplos, sobre todo con síntomas y sin tratamiento:

      | Enfermedad | Riesgo |
      | --- | --- |
      | Hipertensión | Mareo o desmayo |
      | Apnea del sueño | Somnolencia |
      | Epilepsia | Ataques repentinos |
      | Demencia | Desorientación |

      Tras un **infarto** se aconseja esperar **3 meses** para volver a conducir.

      Al pedir la licencia pasas un examen médico, pero tu salud cambia. Si tienes una enfermedad, o aparece después, **te corresponde a ti preguntarle a tu médico tratante** cómo afecta tu conducción.

      Con una enfermedad crónica, reduces el riesgo si:

      - conoces sus síntomas y los efectos secundarios de tus remedios;
      - evitas lo que desencadena una crisis, y no conduces durante una;
      - no cambias ni dejas el tratamiento por tu cuenta;
      - no mezclas tus medicamentos con alcohol.
  - key: alergias
    title: La alergia también maneja
    body: |
      Los ojos llorosos, la nariz tapada y el dolor de cabeza son tan comunes en primavera que nadie los ve como un peligro. Sin embargo, una alergia respiratoria nubla la vista, desconcentra y puede hacerte calcular mal las distancias.

      Piensa en un estornudo de un segundo: a 90 km/h avanzas **unos 25 metros** sin atender al camino. Y rara vez viene uno solo.

      Si tienes alergia:

      - Viaja con las **ventanas cerradas**, porque el aire trae polen.
      - Evita que el **aire acondicionado** te llegue directo a la cara.
      - Mantén limpios el interior y los ductos de ventilación, más aún si llevas mascotas.
      - Usa **lentes de sol**, que protegen los ojos de los alérgenos.
      - Evita conducir **al amanecer y por zonas húmedas**, donde se concentra más polen.
      - Evita los viajes muy largos si estás tomando medicamentos.
      - **No te automediques**: el remedio que le sirve a otra persona puede darte sueño.
  - key: estres
    title: Estrés y depresión
    body: |
      El **estrés** es una defensa del cuerpo ante una amenaza o un gran esfuerzo. No todo estrés es malo: en un grado moderado puede **mejorar tu rendimiento**. Cuando es demasiado, aparecen tres reacciones peligrosas:

      - **Rigidez.** Tu atención se estrecha, te aferras a una idea y actúas por impulso.
      - **Pasividad.** Te rindes y miras lo que pasa como si le ocurriera a otra persona.
      - **Pánico.** Haces cosas innecesarias o equivocadas y ya no logras resolver la situación.

      Si se prolonga, además altera el sueño y la salud. Evita conducir cuando notes sus síntomas.

      La **depresión** también afecta la conducción. La persona va sumida en sus pensamientos, revisa menos el entorno y detecta tarde los peligros. Puede sentirse insegura, irritarse con facilidad y cansarse antes, por lo que no se le recomienda conducir **de noche, por mucho tiempo ni en rutas monótonas**. Algunos de sus medicamentos suman sus propios efectos.

      > Si crees tener depresión, o aparecen ideas de hacerte daño, busca ayuda profesional cuanto antes.
  - key: medicamentos
    title: Remedios que afectan la conducción
    body: |
      Que un medicamento sea de uso común no lo hace inofensivo al volante. Antes de tomar uno, **pregunta a tu médico** cómo afecta la conducción.

      Los **antihistamínicos**, que se usan contra la alergia, son el mejor ejemplo. Con algunos, el riesgo equivale a conducir con **0,5 a 0,8 g/l de alcohol**, es decir, bajo su influencia. Existen otros que no dan sueño y son más seguros. **Nunca los mezcles** con alcohol ni con otros medicamentos.

      Los **psicofármacos**, que tratan la ansiedad, la depresión o el insomnio, pueden bajar tu atención y alargar tu reacción. Y hay más:

      | Medicamento | Puede causar |
      | --- | --- |
      | Ansiolíticos y somníferos | Sueño |
      | Antidepresivos | Sueño, mareo, visión borrosa |
      | Antipsicóticos | Sueño, fatiga |
      | Estimulantes, como las anfetaminas | Euforia, exceso de confianza |
      | Analgésicos | Sueño, euforia, mareo |
      | Remedios para la tos | Sueño |
      | Remedios para la presión | Mareo |
concepts:
  - id: c4-enfermedad
    title: Conducir con una enfermedad
    rule: Si tienes o desarrollas una enfermedad, te corresponde informarte con tu médico de su riesgo al volante y tomar precauciones sin alterar el tratamiento.
    source: pp. 56-57
    page: enfermedades
    questions:
      - variation: 1
        situation: true
        text: Un año después de obtener tu licencia te diagnostican diabetes. ¿Qué te corresponde hacer respecto de la conducción?
        answer: Preguntar a tu médico tratante por los riesgos
        wrong:
          - text: Dejar de conducir hasta repetir el examen municipal
            note: Un diagnóstico no suspende tu licencia; lo que necesitas es saber qué precauciones tomar.
          - text: Esperar a que lo evalúen en tu próxima renovación
            note: El riesgo existe desde ahora, y averiguarlo es tu responsabilidad.
        explanation: Quien te trata puede decirte cómo reconocer una crisis y qué efectos tienen tus remedios, pero la iniciativa de preguntar es tuya.
      - variation: 2
        text: No todas las enfermedades son igual de peligrosas al volante. ¿Cuáles se asocian al mayor riesgo de siniestro?
        answer: Las neurológicas
        wrong:
          - text: Las cardiovasculares
            note: Son un riesgo, pero menor que el de los trastornos neurológicos.
          - text: Las de la vista
            note: Algunas afectan la conducción, pero no encabezan la lista.
        explanation: Trastornos como la epilepsia o las demencias pueden causar ataques repentinos o desorientación. Les siguen la adicción a medicamentos y la diabetes.
      - variation: 3
        situation: true
        text: Tu papá sufrió un infarto, ya está en casa y se siente bien. ¿Cuánto se aconseja que espere, desde el infarto, para volver a conducir?
        answer: 3 meses
        wrong:
          - text: 1 mes
            note: Sentirse bien no basta; el plazo aconsejado es más largo.
          - text: 6 meses
            note: Su médico podría indicarle más tiempo, pero el consejo general es menor.
        explanation: Las enfermedades del corazón pueden quitar concentración o causar un desmayo al volante, y por eso se deja un margen de recuperación.
  - id: c4-alergias
    title: Alergias respiratorias
    rule: Una alergia respiratoria quita visión y atención, así que conviene conducir con las ventanas cerradas y evitar el amanecer y las zonas húmedas.
    source: p. 58
    page: alergias
    questions:
      - variation: 1
        situation: true
        text: Vas a 90 km/h y estornudas durante un segundo. ¿Cuánto avanzas sin atender al camino?
        answer: Unos 25 metros
        wrong:
          - text: Unos 9 metros
            note: Eso se recorre en un segundo a poco más de 30 km/h.
          - text: Unos 15 metros
            note: Eso se recorre en un segundo a poco más de 50 km/h.
        explanation: 90 km/h son 25 metros por segundo. Por eso una racha de estornudos es un peligro real en carretera.
      - variation: 2
        situation: true
        text: Tienes alergia al polen y en septiembre viajarás por el valle de Colchagua. ¿Qué medida te ayuda a conducir mejor?
        answer: Llevar puestos unos lentes de sol
        wrong:
          - text: Abrir un poco las ventanas
            note: Las corrientes de aire meten polen al auto.
          - text: Dirigir el aire acondicionado a tu cara
            note: Respirarlo directamente puede provocarte una crisis.
        explanation: Los lentes hacen de barrera entre los alérgenos y tus ojos, que así lagrimean menos.
      - variation: 3
        text: ¿Cuándo y por dónde le conviene evitar conducir a una persona alérgica al polen?
        answer: Al amanecer y por zonas húmedas
        wrong:
          - text: A mediodía y por zonas secas
            note: No son las condiciones que se aconseja evitar por su concentración de polen.
          - text: De noche y por zonas urbanas
            note: La noche trae otros riesgos, pero no se desaconseja por el polen.
        explanation: A esa hora y en esos lugares se juntan grandes concentraciones de polen, y una crisis al volante es más probable.
  - id: c4-estres
    title: El estrés
    rule: Un estrés moderado puede mejorar el rendimiento, pero el excesivo estrecha la atención y provoca impulsividad, pasividad o pánico.
    source: pp. 58-59
    page: estres
    questions:
      - variation: 1
        text: ¿Qué efecto puede tener un grado moderado de estrés en una persona que enfrenta una tarea exigente?
        answer: Ayudarla a rendir mejor que de costumbre
        wrong:
          - text: Aferrarla a una sola forma de actuar
            note: Esa rigidez aparece cuando el estrés es demasiado alto.
          - text: Llevarla a darse por vencida antes
            note: Rendirse es una reacción al estrés excesivo, no al moderado.
        explanation: El estrés es un mecanismo de defensa que prepara para un esfuerzo. El problema aparece cuando es excesivo o se prolonga.
      - variation: 2
        situation: true
        text: En una rotonda congestionada, entre bocinazos, una conductora bien descansada deja de intentar salir y se queda mirando como si no fuera con ella. ¿Qué lo explica mejor?
        answer: Un exceso de estrés
        wrong:
          - text: Un microsueño
            note: En un microsueño la persona se duerme unos segundos, y ella está despierta y descansada.
          - text: Una formación de reacción
            note: Ese mecanismo la llevaría a mostrarse osada, no a rendirse.
        explanation: El estrés no siempre acelera. También puede hacer que la persona se dé por vencida y observe la escena como espectadora.
      - variation: 3
        situation: true
        text: Conduces con un nivel muy alto de estrés por un problema familiar. ¿Qué le pasa a tu atención?
        answer: Se estrecha y se queda pegada en unas pocas cosas
        wrong:
          - text: Se amplía y capta demasiadas cosas a la vez
            note: Puedes sentir agobio, pero el campo de atención se reduce.
          - text: Se agudiza y capta mejor los detalles
            note: Eso puede ocurrir con un estrés moderado, no con uno muy alto.
        explanation: El estrés excesivo produce rigidez mental. Te aferras a ciertos pensamientos o acciones y dejas de ver el resto.
  - id: c4-antihistaminicos
    title: Antihistamínicos
    rule: Algunos antihistamínicos son tan riesgosos como conducir con 0,5 a 0,8 g/l de alcohol; consulta por uno que no dé sueño y nunca los mezcles.
    source: p. 60
    page: medicamentos
    questions:
      - variation: 1
        text: ¿A qué tasa de alcohol equivale el riesgo de conducir bajo el efecto de algunos antihistamínicos?
        answer: De 0,5 a 0,8 g/l
        wrong:
          - text: De 0,1 a 0,2 g/l
            note: El efecto es bastante mayor, aunque sea un remedio de uso común.
          - text: De 0,3 a 0,4 g/l
            note: Se queda corto, porque el riesgo llega hasta el borde de la ebriedad.
        explanation: La somnolencia que causan algunos de estos remedios equivale a conducir bajo la influencia del alcohol.
      - variation: 2
        situation: true
        text: Manejas a diario y vas al médico porque la alergia de primavera te tiene mal. ¿Qué debes saber de los antihistamínicos?
        answer: Que solo algunos de ellos dan sueño
        wrong:
          - text: Que todos dan sueño, en mayor o menor grado
            note: Hoy existen antihistamínicos que no producen somnolencia.
          - text: Que no dan sueño si respetas la dosis
            note: Algunos causan somnolencia con la dosis normal.
        explanation: No todos los antihistamínicos son iguales. Un médico puede indicarte uno más seguro para conducir.
      - variation: 3
        situation: true
        text: Tomas un antihistamínico que no te da sueño. Hoy debes manejar y piensas agregar por tu cuenta un jarabe para la tos. ¿Hay riesgo en esa mezcla?
        answer: Sí, aunque tomes cada uno en su dosis normal
        wrong:
          - text: Sí, salvo que los tomes con una hora de diferencia
            note: Una hora después el primero sigue actuando, así que igual se mezclan.
          - text: No, aunque con alcohol sí lo habría
            note: El alcohol no es el único problema; otro medicamento también puede sumar efectos.
        explanation: Un antihistamínico combinado con otros medicamentos, o con alcohol, puede producir efectos inesperados. Consulta antes a un profesional.
