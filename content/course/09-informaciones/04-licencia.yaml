id: t9-licencia
title: Tu licencia
pages:
  - key: tramite
    title: Cómo se obtiene la licencia
    body: |
      La licencia se pide en la Municipalidad de la **comuna donde vives**. El camino tiene cuatro pasos:

      1. **Revisa los requisitos** de la clase de licencia que quieres.
      2. **Consulta en tu Municipalidad** si otorga licencias, si atiende con hora y qué papeles pide para acreditar tu **residencia** y tu **escolaridad**.
      3. **Rinde los exámenes:** vista, oído, reacción y coordinación, una entrevista médica, el examen teórico y el práctico.
      4. **Recibe el documento**, que puede tardar uno o dos días.

      Además se califica tu **idoneidad moral**. No es una prueba: quien dirige la Dirección de Tránsito revisa tu informe de antecedentes y el del Registro Nacional de Conductores.

      Si hiciste un curso, la escuela de conductores **debe facilitarte el auto** para el examen práctico. Por eso conviene elegir una de tu misma comuna.

      Una vez emitida tu licencia, la Municipalidad tiene 5 días hábiles para informarla al Registro Civil.
  - key: oportunidades
    title: Si repruebas
    body: |
      Cuando presentas tus antecedentes en la Municipalidad se abre un *proceso*. Dentro de él tienes **dos oportunidades para el examen teórico y dos para el práctico**. Se cuentan por separado: repetir uno no te quita intentos del otro.

      Si repruebas, debes repetir ese examen **dentro de 25 días hábiles**. Es un plazo máximo, no una espera. Si no puedes por un motivo justificado, como salud o trabajo, pide una prórroga **antes de que venza**; el municipio decide si la concede.

      Si vuelves a reprobar, o no te presentas a tiempo, el proceso termina y la licencia queda **denegada**. Puedes empezar otro, con los antecedentes al día, después de una espera:

      | Denegación | Espera |
      | --- | --- |
      | La primera | 30 días hábiles |
      | La segunda y las siguientes | 6 meses |

      > Dejar pasar el plazo tiene el mismo efecto que reprobar por segunda vez.
  - key: portar
    title: Siempre contigo
    body: |
      Tener licencia es asumir una responsabilidad: mantener el auto en buen estado, conocer las normas y tratar con respeto a quienes comparten la vía. Una abolladura se arregla; una vida, no.

      El primer deber es el más simple: **llevar la licencia cada vez que conduces**. La cédula de identidad o una fotocopia no la reemplazan. Si te la retuvieron, puedes conducir mostrando uno de estos dos documentos:

      - la **boleta de citación** al juzgado;
      - un **permiso provisional** otorgado por los tribunales.

      ### Licencias con restricciones

      La **Dirección de Tránsito** de la Municipalidad puede darte una licencia con condiciones, según lo que muestren tus exámenes. Por ejemplo:

      - usar **lentes** o **audífono**;
      - conducir un **vehículo adaptado**;
      - circular en cierto **horario** o dentro de cierta **zona**.

      Una restricción no es un consejo. Rige **en todo momento**, también en un trayecto corto, con buena luz o cuando sientes que no la necesitas.
  - key: diecisiete
    title: Conducir a los 17 años
    body: |
      La edad para obtener la licencia Clase B es 18 años. Por excepción puedes tenerla a los **17**, si cumples dos requisitos adicionales:

      1. Tener la **autorización** de tu madre, tu padre o quien te represente legalmente.
      2. Haber **aprobado un curso** en una escuela de conductores.

      Hasta el día en que cumplas 18, **siempre debes conducir con compañía**, a cualquier hora y en cualquier vía. Y no sirve cualquier acompañante. Esa persona debe:

      - ir en el **asiento delantero**;
      - estar **en condiciones de reemplazarte** al volante en ese momento, lo que descarta a quien bebió o no puede manejar;
      - tener una licencia que le permita conducir vehículos de Clase B, con **al menos 5 años de antigüedad**.

      No hace falta que sea de tu familia. Lo que cuenta no es el parentesco ni la edad, sino que tenga experiencia y pueda tomar el volante.
concepts:
  - id: c9-tramite-licencia
    title: El trámite de la licencia
    rule: La licencia se pide en la comuna donde resides e incluye exámenes médicos, teórico y práctico, y una revisión de tu idoneidad moral.
    source: pp. 168-169
    page: tramite
    questions:
      - variation: 1
        situation: true
        text: Vives en Maipú, trabajas en Providencia e hiciste el curso de manejo en Ñuñoa. ¿Dónde debes pedir tu licencia?
        answer: En Maipú
        wrong:
          - text: En Ñuñoa
            note: La comuna de la escuela no determina dónde se tramita.
          - text: En cualquiera de las tres
            note: No puedes elegir, porque debes acreditar que resides en la comuna.
        explanation: La licencia se obtiene en la Municipalidad de tu domicilio, que te pedirá un documento para comprobarlo.
      - variation: 2
        text: ¿Cómo se califica la idoneidad moral de quien pide una licencia?
        answer: Con sus antecedentes y su historial de conducción
        wrong:
          - text: Con una entrevista psicológica
            note: La entrevista del proceso es médica y evalúa tu salud.
          - text: Con preguntas del examen teórico
            note: El examen teórico mide conocimientos, no tu historial.
        explanation: La Dirección de Tránsito revisa tu informe de antecedentes y el del Registro Nacional de Conductores. No es algo que se rinda.
      - variation: 3
        situation: true
        text: Tienes 22 años y reúnes los papeles para pedir tu primera licencia Clase B. ¿Qué debes acreditar ante la Municipalidad?
        answer: Tu residencia y tu escolaridad
        wrong:
          - text: Tu residencia y un curso de manejo
            note: El curso es obligatorio para quien postula con 17 años, y falta la escolaridad.
          - text: Tu escolaridad y un curso de manejo
            note: A tu edad el curso es voluntario, y falta demostrar que vives en la comuna.
        explanation: Debes demostrar que vives en la comuna y que tienes los estudios exigidos. Cada Municipalidad indica qué documentos acepta.
  - id: c9-repetir-examen
    title: Repetir un examen
    rule: Cada examen se puede repetir una vez, dentro de 25 días hábiles; tras la primera denegación esperas 30 días hábiles y tras las siguientes, 6 meses.
    source: p. 169
    page: oportunidades
    questions:
      - variation: 1
        situation: true
        text: Aprobaste el examen teórico al segundo intento y hoy reprobaste el práctico por primera vez. ¿En qué situación quedas?
        answer: Puedes repetir el práctico dentro de 25 días hábiles
        wrong:
          - text: Puedes repetir el práctico después de 30 días hábiles
            note: Esa es la espera tras una denegación; para entonces tu plazo habría vencido.
          - text: Debes iniciar otro proceso desde el principio
            note: Las dos oportunidades se cuentan por separado para cada examen.
        explanation: Cada examen se puede repetir una vez dentro del mismo proceso, con un plazo máximo que corre desde la reprobación.
      - variation: 2
        situation: true
        text: Reprobaste el teórico una vez y dejaste pasar tres meses sin volver ni pedir prórroga. ¿Qué pasó con tu solicitud?
        answer: Fue denegada y debes iniciar otro proceso
        wrong:
          - text: Sigue abierta hasta cumplir seis meses
            note: El plazo para repetir un examen es de 25 días hábiles.
          - text: Se reabre si justificas tu ausencia
            note: La prórroga debe pedirse antes de que venza el plazo.
        explanation: No presentarse a tiempo a la repetición cierra el proceso, igual que reprobar por segunda vez.
      - variation: 3
        text: A una persona le deniegan la licencia en su segundo proceso. ¿Cuánto debe esperar para iniciar el tercero?
        answer: 6 meses
        wrong:
          - text: 30 días hábiles
            note: Esa espera corresponde a la primera denegación.
          - text: 60 días hábiles
            note: La espera no se duplica, sino que da un salto mucho mayor.
        explanation: Desde la segunda denegación, cada proceso nuevo exige la misma espera de medio año.
  - id: c9-portar-licencia
    title: Portar la licencia
    rule: Debes llevar siempre tu licencia; si te la retuvieron, la reemplaza la boleta de citación al juzgado o un permiso provisional de los tribunales.
    source: p. 141
    page: portar
    questions:
      - variation: 1
        situation: true
        text: Carabineros te retuvo la licencia por una infracción y debes ir al juzgado la próxima semana. ¿Puedes conducir mientras tanto?
        answer: Sí, llevando la boleta de citación
        wrong:
          - text: Sí, llevando tu cédula de identidad
            note: La cédula acredita quién eres, pero no reemplaza la licencia.
          - text: No, hasta que te la devuelvan
            note: Una licencia retenida no es lo mismo que una licencia suspendida.
        explanation: Mientras la licencia está retenida, la boleta de citación hace sus veces ante un control.
      - variation: 2
        text: ¿Quién otorga el permiso provisional que sirve para conducir mientras tu licencia está retenida?
        answer: Un tribunal
        wrong:
          - text: Una comisaría
            note: Carabineros entrega la boleta de citación, no el permiso provisional.
          - text: El Registro Civil
            note: Lleva el registro de conductores, pero no autoriza a conducir.
        explanation: La licencia retenida queda en manos de la justicia, y por eso es ella la que puede darte un documento de reemplazo.
      - variation: 3
        situation: true
        text: Para no perder tu licencia, que está vigente, la guardas en casa. Manejas con tu cédula y una fotocopia de la licencia legalizada ante notario. ¿Estás en regla?
        answer: No, porque la cédula y la fotocopia no la reemplazan
        wrong:
          - text: Sí, porque pueden verificarla con tu RUT
            note: El deber no es tenerla registrada, sino llevarla contigo.
          - text: Sí, porque una copia legalizada vale lo mismo
            note: Una copia no está entre los documentos que reemplazan a la licencia.
        explanation: La obligación de portarla vale para cualquier trayecto. Sus únicos reemplazos son los que se entregan cuando ha sido retenida.
  - id: c9-restricciones-licencia
    title: Licencia con restricciones
    rule: La Dirección de Tránsito puede restringir tu licencia por horario, zona, vehículo adaptado, lentes o audífono, y debes cumplirlo en todo momento.
    source: p. 142
    page: portar
    questions:
      - variation: 1
        situation: true
        text: Tu licencia te permite conducir hasta las 20:00. Están por dar las ocho, aún hay luz y te queda un cuarto de hora de viaje. ¿Qué opción tienes?
        answer: Pasarle el volante a otra persona con licencia
        wrong:
          - text: Terminar el viaje que empezaste a tiempo
            note: La restricción rige mientras conduces, no solo al partir.
          - text: Seguir, si te acompaña alguien con 5 años de licencia
            note: Ese acompañante es una exigencia para los 17 años, y no levanta una restricción.
        explanation: Una restricción de horario, igual que la de usar lentes, se cumple en todo momento, por corto que sea el trayecto.
      - variation: 2
        text: ¿Cuál de estas condiciones puede traer una licencia restringida en Chile?
        answer: No salir de cierta zona
        wrong:
          - text: No pasar de 80 km/h el primer año
            note: Las restricciones responden a tus aptitudes, no al tiempo que llevas con licencia.
          - text: Llevar un letrero de principiante
            note: Es una exigencia de otros países.
        explanation: Las restricciones permiten que una persona conduzca en las condiciones en que puede hacerlo con seguridad, como de día o cerca de su casa.
      - variation: 3
        situation: true
        text: Tu abuelo renovó su licencia y se la dieron para conducir de día, aunque nunca ha tenido un parte. ¿Quién fija una restricción así?
        answer: La Dirección de Tránsito municipal
        wrong:
          - text: El Juzgado de Policía Local
            note: El juzgado sanciona infracciones, y una restricción no es un castigo.
          - text: Su médico de cabecera
            note: Puede aconsejarlo o emitir un informe, pero no pone condiciones en la licencia.
        explanation: La misma oficina que otorga la licencia puede ponerle condiciones, de acuerdo con el resultado de los exámenes.
  - id: c9-licencia-17
    title: Licencia a los 17 años
    rule: A los 17 necesitas autorización y un curso aprobado, y hasta los 18 debes llevar adelante a alguien apto para reemplazarte, con 5 años de licencia o más.
    source: p. 142
    page: diecisiete
    questions:
      - variation: 1
        text: Además de aprobar los exámenes, ¿qué necesita una persona de 17 años para obtener la licencia Clase B?
        answer: Permiso de sus padres y un curso de conducción aprobado
        wrong:
          - text: Permiso de sus padres y la enseñanza media completa
            note: No se exige haber terminado la enseñanza media, pero sí un curso en una escuela.
          - text: Permiso de un juez y un curso de conducción aprobado
            note: La autorización la dan su madre, su padre o sus representantes legales.
        explanation: Es una excepción a la edad mínima, y por eso pide dos garantías, el respaldo de sus representantes y la formación en una escuela de conductores.
      - variation: 2
        situation: true
        text: Tienes 17 años y licencia Clase B. ¿Con cuál de estas personas puedes salir a conducir?
        answer: Una vecina con 6 años de licencia, sentada adelante
        wrong:
          - text: Tu hermano con 3 años de licencia, sentado adelante
            note: Su licencia debe tener al menos 5 años de antigüedad.
          - text: Tu mamá con 20 años de licencia, sentada justo detrás
            note: Tiene la experiencia, pero debe ir en el asiento delantero.
        explanation: Tu acompañante debe ir adelante y tener una licencia de 5 años o más. El parentesco no importa.
      - variation: 3
        situation: true
        text: Martina tiene 17 años y licencia. Su papá, que conduce hace 25, bebió bastante en un matrimonio y se sienta a su lado para que ella maneje. ¿Está permitido?
        answer: No, porque él no podría reemplazarla
        wrong:
          - text: Sí, porque quien conduce no ha bebido
            note: Hasta los 18, también importa el estado de quien la acompaña.
          - text: No, porque a los 17 no puede manejar de noche
            note: La licencia a los 17 no trae un límite de horario.
        explanation: El acompañante debe estar en condiciones de tomar el volante en cualquier momento, y con alcohol no lo está.
