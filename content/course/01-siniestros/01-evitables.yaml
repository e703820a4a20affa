id: t1-evitables
title: Causas y consecuencias
pages:
  - key: no-son-accidentes
    title: No fue un accidente
    body: |
      Llueve en Concepción. Un conductor va atrasado, se pega al auto de adelante y mira un mensaje. Cuando levanta la vista, ya no alcanza a frenar. «Qué mala suerte», dice al bajarse.

      ![Tres fichas de dominó, llamadas lluvia, apuro y celular, caen una sobre otra y terminan en un choque](c1-domino)

      ¿Suerte? Bastaba con sacar una ficha. La palabra *accidente* hace pensar en algo casual, que nadie pudo ver venir. Por eso en Chile hablamos de **siniestros de tránsito**: aunque nadie los quiera, tienen causas conocidas, **se pueden prever y la mayoría se puede evitar**. El nombre recuerda, además, el daño que dejan y la responsabilidad de cada persona.

      Hay una prueba sencilla. Si fueran cosa del azar, tu riesgo dependería únicamente de cuántas horas pasas al volante. Pero no es así:

      - Cuando llueve, hay más siniestros.
      - Quien bebió alcohol choca más.
      - De noche muere mucha gente, justo cuando circulan menos vehículos.

      A esas conductas y condiciones se les llama **factores de riesgo**.

      > Esta es la buena noticia del curso: lo que tiene causa tiene remedio. Aprender a conducir es aprender a sacar fichas antes de que caigan.
  - key: falla-humana
    title: La pieza que más falla
    body: |
      Cuando imaginas un choque, quizás piensas en frenos que se cortan o en un hoyo en el camino. Pasa, pero poco. En **más de 9 de cada 10 siniestros** hay una **falla humana**: alguien decidió mal, no miró o se confió.

      ![Diez autos: nueve están destacados como siniestros con falla humana](c1-nueve-de-diez)

      Tres conductas aparecen una y otra vez entre las de mayor peso:

      1. **La imprudencia de quien conduce**, como adelantar sin ver o correr para llegar a la hora.
      2. **El alcohol** al volante.
      3. **Desobedecer las señales**: el PARE que se pasa despacito, la luz que «recién se puso roja».

      Fíjate en lo que tienen en común. Quien las comete suele conocer la norma, y ninguna se arregla en un taller ni con pavimento nuevo. Son decisiones.

      > Un auto en buen estado ayuda y un buen camino también. Pero lo que más baja tu riesgo es gratis: lo que tú decides en cada viaje.
  - key: salud-publica
    title: Cuatro o cinco personas al día
    body: |
      En Chile hay más de 82.000 siniestros al año y en ellos mueren unas 1.600 personas. Dicho de otro modo: hoy, **entre 4 y 5 personas** saldrán de su casa y no van a volver.

      El tránsito es la **primera causa de muerte entre 1 y 14 años**. Entre los 15 y los 29 es la segunda, después del suicidio. En el mundo cobra más de 3.000 vidas al día, y por eso la Organización Mundial de la Salud lo trata como un **problema prioritario de salud pública**.

      ![Una persona al centro, rodeada por otras cien](c1-cien-personas)

      Y las cifras se quedan cortas:

      - Quien queda con una **discapacidad de por vida** figura simplemente como «lesionado», igual que quien se recuperó por completo.
      - Carabineros cuenta como fallecidas a las personas que mueren dentro de las primeras 48 horas.
      - Por cada muerte sufren **unas 100 personas** cercanas: familia, amistades, colegas.

      > Cuando conduces con cuidado no proteges a una sola persona. Proteges también a las cien que la esperan.
  - key: quien-paga
    title: La cuenta la pagamos todos
    body: |
      «Si no me pongo el cinturón, es problema mío». Suena lógico, hasta que llegan la ambulancia, Bomberos y Carabineros, y después vienen meses de hospital y rehabilitación. Aunque nadie más salga herido, esa decisión la paga toda la sociedad, de forma directa o indirecta. Por eso conducir es una **responsabilidad colectiva**.

      Los siniestros le cuestan a Chile cerca del **2% de su PIB**, plata que podría ir a colegios, viviendas o consultorios. Los costos son de cuatro tipos:

      | Costos | Qué incluyen |
      | --- | --- |
      | Materiales | Daños a vehículos, carga, propiedades y medio ambiente |
      | De salud | Primeros auxilios, ambulancia, tratamiento y rehabilitación |
      | Administrativos | Policía, bomberos, gestión de seguros, jueces y abogados |
      | Humanos | Sufrimiento y productividad perdida |

      El último sorprende. Los costos **humanos** abarcan el dolor de la víctima y de su gente, y también todo lo que esa persona deja de producir mientras se recupera, o para siempre si muere.

      > No todo tiene precio: un parachoques se cotiza, pero el sufrimiento queda fuera de cualquier cuenta.
concepts:
  - id: c1-siniestro-evitable
    title: Siniestro o accidente
    rule: Se dice siniestro, y no accidente, porque tiene causas conocidas, se puede prever y casi siempre se puede evitar.
    source: p. 6
    page: no-son-accidentes
    questions:
      - variation: 1
        text: En Chile se habla de «siniestros» de tránsito en vez de «accidentes». ¿Qué se quiere destacar con esa palabra?
        answer: Que la mayoría es previsible y evitable
        wrong:
          - text: Que alguien los causa con intención
            note: Casi nadie quiere chocar; es un siniestro porque tuvo causas que se podían anticipar.
          - text: Que los daños los cubre un seguro
            note: Las aseguradoras usan la misma palabra, pero aquí apunta a que no son hechos casuales.
        explanation: «Accidente» sugiere algo casual e impredecible. Los siniestros nacen de conductas y condiciones conocidas, así que la mayoría se puede evitar.
      - variation: 2
        situation: true
        text: Llueve en Temuco. Tu vecino maneja a la velocidad de siempre, patina en una curva y choca un poste, sin heridos. ¿Cómo se describe lo que le pasó?
        answer: Como un siniestro, porque pudo preverlo
        wrong:
          - text: Como un accidente, porque fue sin querer
            note: Que no lo quisiera no lo vuelve casual; se sabe que con lluvia hay más choques.
          - text: Como un incidente, porque salió ileso
            note: El nombre no depende de la gravedad; un choque sin lesionados también es un siniestro.
        explanation: La lluvia es un factor de riesgo conocido. Tu vecino no podía detenerla, pero sí adaptar su manera de conducir.
      - variation: 3
        situation: true
        text: Un amigo insiste en que chocar es pura mala suerte. ¿Qué dato te sirve para mostrarle que se equivoca?
        answer: De noche circulan pocos autos y muere mucha gente
        wrong:
          - text: Quien maneja más horas al año tiene más choques
            note: Eso pasaría igual si todo fuera azar, así que no demuestra nada.
          - text: Las ciudades con más autos suman más choques
            note: Con más vehículos habría más choques incluso si fueran pura casualidad.
        explanation: Si mandara el azar, las muertes bajarían junto con el tránsito. Que haya tantas con las calles vacías revela que detrás hay causas.
  - id: c1-falla-humana
    title: Qué causa los siniestros
    rule: Más del 90% de los siniestros incluye una falla humana. Entre las de mayor peso están la imprudencia, el alcohol y desobedecer las señales.
    source: p. 8
    page: falla-humana
    questions:
      - variation: 1
        text: De cada 10 siniestros de tránsito en Chile, ¿en cuántos hay una falla humana?
        answer: En 9 o más
        wrong:
          - text: En unos 7
            note: Te quedas corto; los siniestros sin un error humano son menos de 1 de cada 10.
          - text: En unos 5
            note: No es mitad y mitad; el camino y la mecánica pesan mucho menos que las personas.
        explanation: La falla humana aparece en más del 90% de los casos. Por eso tus decisiones son tu mejor protección.
      - variation: 2
        situation: true
        text: Preparas un afiche sobre las causas de mayor peso en los siniestros. Ya anotaste la imprudencia y el alcohol. ¿Cuál te falta?
        answer: Desobedecer las señales
        wrong:
          - text: Desconocer las normas del tránsito
            note: Quien se pasa un PARE suele saber lo que significa; el problema es que no lo respeta.
          - text: Descuidar la mantención del auto
            note: Es un riesgo, pero no está entre las tres causas de mayor incidencia.
        explanation: Imprudencia, alcohol y desobediencia a las señales tienen algo en común. Son decisiones de quien conduce.
      - variation: 3
        situation: true
        text: Tu hermana quiere bajar su riesgo de chocar y piensa en tres cambios. ¿Cuál apunta a una de las causas de mayor peso en Chile?
        answer: Detenerse del todo en los PARE que hoy pasa despacio
        wrong:
          - text: Cambiar su auto antiguo por uno con mejores frenos
            note: Un buen auto ayuda, pero más de 9 de cada 10 siniestros incluyen una falla humana.
          - text: Preferir calles bien pavimentadas e iluminadas
            note: Un mal camino influye, pero pesa mucho menos que las decisiones de quien conduce.
        explanation: Pasar un PARE sin detenerse, aunque sea despacio, es desobedecer una señal. Esa conducta está entre las que más siniestros causan, junto con la imprudencia y el alcohol.
  - id: c1-salud-publica
    title: El tamaño del problema
    rule: Los siniestros son un problema prioritario de salud pública. En Chile matan a 4 o 5 personas al día, y su daño es mayor que el que muestran las cifras.
    source: pp. 6-8
    page: salud-publica
    questions:
      - variation: 1
        text: En un día cualquiera, ¿cuántas personas mueren en promedio en las calles y carreteras de Chile?
        answer: Entre 4 y 5
        wrong:
          - text: Entre 1 y 2
            note: Son bastantes más; al año mueren unas 1.600 personas.
          - text: Entre 12 y 13
            note: Eso daría unas 4.500 muertes al año, casi el triple de las que se registran.
        explanation: Son unas 1.600 muertes al año. Como ocurren de a poco y en distintos lugares, cuesta notar el tamaño del problema.
      - variation: 2
        situation: true
        text: Preparas una charla para apoderados. En Chile, ¿qué lugar ocupa el tránsito entre las causas de muerte de niños (1 a 14 años) y de jóvenes (15 a 29)?
        answer: El primero en niños y el segundo en jóvenes
        wrong:
          - text: El segundo en niños y el primero en jóvenes
            note: Es al revés; entre los 15 y los 29 años lo supera el suicidio.
          - text: El primero en niños y también en jóvenes
            note: En Chile, entre los 15 y los 29 años es la segunda causa, después del suicidio.
        explanation: El tránsito encabeza las causas de muerte en la infancia y va segundo en la juventud. Por eso se trata como un problema de salud pública.
      - variation: 3
        situation: true
        text: Un conocido tuyo no volverá a caminar después de un choque. ¿Cómo aparece su caso en las estadísticas de siniestros?
        answer: Solo como lesionado, junto a quienes sanaron
        wrong:
          - text: En un recuento aparte, de discapacidad permanente
            note: Las cifras no tienen ese recuento; no se sabe cuántas personas quedan con discapacidad.
          - text: Junto a los fallecidos, como daño irreversible
            note: Entre los fallecidos se cuenta a quienes mueren dentro de las primeras 48 horas.
        explanation: Las cifras no distinguen a quien se recuperó de quien quedó con secuelas de por vida. El daño real es mayor que el que muestran.
  - id: c1-responsabilidad-colectiva
    title: A quién afectan tus decisiones
    rule: Conducir es una responsabilidad colectiva. Ningún riesgo al volante es solo personal, porque toda la sociedad paga sus consecuencias.
    source: pp. 6-7
    page: quien-paga
    questions:
      - variation: 1
        situation: true
        text: Un colega maneja sin cinturón y sin pasajeros por un camino desierto. Dice que, si choca, el problema es suyo. ¿Qué le respondes?
        answer: Que lo pagarían hasta quienes no lo conocen
        wrong:
          - text: Que sería solo suyo y de su familia
            note: Su familia sufriría, pero el rescate, el hospital y el trabajo perdido pesan sobre toda la sociedad.
          - text: Que es así mientras tenga sus seguros al día
            note: Un seguro no cubre todo; quedan el trabajo de los servicios públicos y el dolor de su gente.
        explanation: Todo siniestro mueve ambulancias, policías y hospitales, y golpea a una familia. Por eso el riesgo al volante no es un asunto privado.
      - variation: 2
        text: ¿Qué significa que conducir sea una «responsabilidad colectiva»?
        answer: Que los riesgos que tomas les cuestan también a otros
        wrong:
          - text: Que la culpa de un choque se reparte entre los involucrados
            note: No se trata de repartir culpas, sino de quiénes cargan con las consecuencias.
          - text: Que a cada conductor le toca corregir a los demás
            note: No te pide vigilar a nadie, sino hacerte cargo del efecto de tus actos en el resto.
        explanation: Si alguien se arriesga y sufre un siniestro, el resto lo paga de forma directa o indirecta, aunque no haya estado ahí.
      - variation: 3
        situation: true
        text: Tu vecina no tiene auto y nunca ha estado en un choque. ¿Qué tiene que ver ella con el costo de los siniestros del país?
        answer: Lo comparte, de manera indirecta
        wrong:
          - text: Queda libre, gracias al seguro obligatorio
            note: Ningún seguro absorbe todo; la policía, los tribunales y el trabajo perdido pesan sobre toda la ciudadanía.
          - text: Lo comparte solo si se lesiona un familiar
            note: No hace falta conocer a la víctima; los recursos que se gastan son de todos.
        explanation: Los siniestros le cuestan al país cerca del 2% del PIB. Es plata de todos que deja de ir a salud, educación o vivienda.
  - id: c1-tipos-de-costo
    title: Los costos de un siniestro
    rule: Un siniestro tiene costos materiales, de salud, administrativos y humanos. Los humanos incluyen el sufrimiento y la productividad perdida.
    source: p. 7
    page: quien-paga
    questions:
      - variation: 1
        situation: true
        text: Tras un choque, tu tía pasa cuatro meses sin poder trabajar. ¿Qué tipo de costo es lo que deja de producir?
        answer: Un costo humano
        wrong:
          - text: Un costo material
            note: Los materiales son los daños a vehículos, carga, propiedades y medio ambiente.
          - text: Un costo de salud
            note: De salud son su tratamiento y su rehabilitación, no el trabajo que pierde.
        explanation: Los costos humanos reúnen el sufrimiento y la productividad que se pierde, tanto durante la recuperación como por una muerte.
      - variation: 2
        text: ¿Cuál de estos es un costo administrativo de un siniestro?
        answer: El trabajo de Bomberos en el lugar del choque
        wrong:
          - text: La reposición de un semáforo municipal
            note: El daño a la propiedad pública es un costo material.
          - text: El traslado de un herido en ambulancia
            note: La ambulancia y los primeros auxilios son costos de salud.
        explanation: Son administrativos los costos de las instituciones que atienden y tramitan el caso, como policía, bomberos, aseguradoras y tribunales.
      - variation: 3
        situation: true
        text: Camino a Los Andes ves un camión volcado, cuyo combustible contamina un estero. ¿Entre qué costos se cuenta ese daño?
        answer: Entre los materiales
        wrong:
          - text: Entre los de salud
            note: Los de salud cubren la atención de las personas heridas.
          - text: Entre los administrativos
            note: Los administrativos son los de policía, bomberos, seguros y tribunales.
        explanation: Los costos materiales van más allá de los fierros. Incluyen la carga, la propiedad pública y privada, y el medio ambiente.
