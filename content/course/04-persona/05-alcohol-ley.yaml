id: t4-alcohol-ley
title: El alcohol y la ley
pages:
  - key: tolerancia-cero
    title: La Ley Tolerancia Cero
    body: |
      En 2012, la **Ley Tolerancia Cero** bajó las tasas de alcohol que se sancionan y endureció los castigos. Distingue dos situaciones, y lo que las separa es la cantidad de alcohol en la sangre:

      ![Escala de la tasa de alcohol: bajo la influencia desde 0,31 g/l y estado de ebriedad desde 0,8 g/l](c4-tramos-alcohol)

      - **Bajo la influencia del alcohol:** de **0,31 a 0,79** gramos por mil (g/l). Se castiga con multa y suspensión de la licencia.
      - **Estado de ebriedad:** **0,8** gramos por mil o más. Es un delito: a la multa y la pérdida de la licencia se suma la pena de cárcel.

      En la conversación diaria, «ebrio» es quien apenas se tiene en pie. Para la ley basta el número: con 0,8 g/l estás en estado de ebriedad aunque hables bien, manejes derecho y no hayas chocado.

      > Que las sanciones partan en 0,31 no convierte lo anterior en un margen para beber. El alcohol te afecta desde mucho antes.
  - key: suspensiones
    title: Cuánto tiempo sin licencia
    body: |
      No hace falta chocar para perder la licencia: basta un control. El plazo depende de tu tasa, del daño que causes y de si ya te había pasado.

      ### Bajo la influencia del alcohol

      | Caso | Suspensión |
      | --- | --- |
      | Primera vez, sin daños ni lesiones | 3 meses |
      | Primera vez, con lesiones gravísimas o muerte | 3 a 5 años |
      | Reincidencia | 4 a 6 años |

      ### En estado de ebriedad

      Si no hay daños, o hay daños materiales o lesiones leves:

      | Caso | Sanción |
      | --- | --- |
      | Primera vez | 2 años de suspensión |
      | Segunda vez | 5 años de suspensión |
      | Tercera vez | Cancelación |

      Si en estado de ebriedad causas **lesiones gravísimas o la muerte**, la inhabilidad para conducir es **de por vida**, desde la primera vez. A todos estos plazos se suman las multas y, cuando corresponde, la cárcel.
  - key: ley-emilia
    title: La Ley Emilia
    body: |
      Desde 2014, la **Ley Emilia** castiga con **al menos un año de cárcel efectiva** a quien reúne dos condiciones:

      1. conduce en **estado de ebriedad**, y
      2. causa a otra persona **lesiones gravísimas o la muerte**.

      «Efectiva» quiere decir que ese tiempo se cumple en prisión, aunque sea la primera vez.

      El delito pasa a ser **calificado**, es decir, más grave, si quien lo comete:

      - es reincidente;
      - tiene la licencia cancelada o una inhabilidad para conducir;
      - transporta pasajeros o carga y está trabajando en ese momento.

      ### Negarse al examen no es una salida

      Si participas en un siniestro y rechazas sin justificación la prueba respiratoria u otro examen de alcohol, **la negativa se castiga por sí misma**, hayas bebido o no: multa, suspensión de la licencia y cárcel, que puede ser efectiva según las consecuencias del siniestro.

      En un control de rutina, sin siniestro, negarse también trae multa y suspensión.
concepts:
  - id: c4-tramos-alcohol
    title: Influencia y ebriedad
    rule: De 0,31 a 0,79 g/l se conduce bajo la influencia del alcohol; con 0,8 g/l o más, en estado de ebriedad.
    source: p. 50
    page: tolerancia-cero
    doublePoint: true
    questions:
      - variation: 1
        situation: true
        text: En un control de Carabineros marcas 0,4 gramos por mil de alcohol. ¿Cómo califica la ley tu conducción?
        answer: Bajo la influencia del alcohol
        wrong:
          - text: Dentro del margen sin sanción
            note: Las sanciones empiezan en 0,31 gramos por mil.
          - text: En estado de ebriedad
            note: La ebriedad empieza en 0,8 gramos por mil.
        explanation: Tu tasa cae en el tramo de 0,31 a 0,79, que se castiga con multa y suspensión de la licencia.
      - variation: 2
        situation: true
        text: Carabineros controla a tres personas que iban conduciendo y obtiene estos resultados. ¿Quiénes están en estado de ebriedad?
        picture: c4-tres-alcotest
        alt: Tres alcotest. El de Ana marca 0,62 g/l; el de Luis, 0,85, y el de Rosa, 1,20
        answer: Luis y Rosa
        wrong:
          - text: Solo Rosa
            note: No hace falta llegar a 1 g/l; con 0,85, Luis también está en estado de ebriedad.
          - text: Ana, Luis y Rosa
            note: Con 0,62 g/l, Ana está bajo la influencia del alcohol, que es el tramo anterior.
        explanation: El estado de ebriedad empieza en 0,8 g/l. Las tres personas serán sancionadas, pero no por lo mismo.
      - variation: 3
        text: Para la ley, ¿qué convierte la conducción «bajo la influencia del alcohol» en conducción «en estado de ebriedad»?
        answer: Alcanzar 0,8 g/l en la sangre
        wrong:
          - text: Superar 0,5 g/l en la sangre
            note: Con esa tasa sigues en el tramo de la influencia, que llega a 0,79 g/l.
          - text: Causar un siniestro con alcohol
            note: Un siniestro agrava la sanción, pero no cambia el tramo.
        explanation: Los dos tramos se separan por la tasa de alcohol. Desde 0,8 g/l hay ebriedad, aunque no ocurra ningún siniestro.
  - id: c4-suspension-alcohol
    title: Suspensión por alcohol
    rule: Sin daños, la primera suspensión es de 3 meses bajo la influencia y de 2 años por ebriedad; aumenta con la reincidencia y con las víctimas.
    source: p. 50
    page: suspensiones
    doublePoint: true
    questions:
      - variation: 1
        situation: true
        text: Te controlan por primera vez y marcas 0,6 g/l. No causaste daños ni lesiones. Además de la multa, ¿qué pasa con tu licencia?
        answer: Se suspende por 3 meses
        wrong:
          - text: Se suspende por 2 años
            note: Ese plazo corresponde a la primera vez en estado de ebriedad.
          - text: Se suspende por 45 días
            note: Ese es el tope para faltas como pasar con luz roja; el alcohol tiene plazos propios.
        explanation: Con 0,6 g/l conduces bajo la influencia del alcohol, y eso suspende la licencia desde la primera vez, aunque no haya siniestro.
      - variation: 2
        text: Una persona es sorprendida tres veces conduciendo en estado de ebriedad, sin causar daños. ¿Qué sanciones recibe su licencia, en orden?
        answer: 2 años, 5 años y cancelación
        wrong:
          - text: 3 meses, 2 años y 5 años
            note: Los 3 meses son para la conducción bajo la influencia, no para la ebriedad.
          - text: 1 año, 2 años y cancelación
            note: La primera suspensión por ebriedad ya es de 2 años.
        explanation: La ebriedad parte con 2 años de suspensión y la reincidencia sube el castigo hasta que, a la tercera, se pierde la licencia.
      - variation: 3
        situation: true
        text: Un conductor sin faltas anteriores maneja con 1,1 g/l y deja a una ciclista con lesiones gravísimas. ¿Cuándo podrá volver a conducir?
        answer: Nunca más
        wrong:
          - text: En 5 años
            note: De 3 a 5 años es la suspensión si ese daño se causa bajo la influencia, y él iba ebrio.
          - text: En 10 años
            note: En este caso la inhabilidad no tiene plazo de término.
        explanation: Causar lesiones gravísimas o la muerte en estado de ebriedad trae inhabilidad de por vida, desde la primera vez.
  - id: c4-ley-emilia
    title: Ley Emilia
    rule: Quien conduce en estado de ebriedad y causa lesiones gravísimas o la muerte cumple al menos un año de cárcel efectiva.
    source: p. 51
    page: ley-emilia
    doublePoint: true
    questions:
      - variation: 1
        text: ¿En cuál de estos casos la Ley Emilia impone cárcel efectiva a quien conducía, aunque se detenga y colabore?
        answer: Con 0,9 g/l, causa lesiones gravísimas
        wrong:
          - text: Con 0,5 g/l, causa lesiones graves
            note: No hay estado de ebriedad ni lesiones gravísimas, aunque recibirá otras sanciones.
          - text: Con 1,8 g/l, destruye dos autos vacíos
            note: Es un delito, pero esta ley exige que haya lesiones gravísimas o muerte.
        explanation: Deben darse las dos condiciones, ebriedad y una víctima fallecida o con lesiones gravísimas.
      - variation: 2
        situation: true
        text: Una conductora ebria causa la muerte de un peatón. No tiene antecedentes. ¿Cuánto tiempo deberá pasar en prisión, como mínimo?
        answer: Un año
        wrong:
          - text: Cinco años
            note: La condena puede ser larga, pero el mínimo de cárcel efectiva es menor.
          - text: Seis meses
            note: La falta de antecedentes no rebaja el mínimo que fija la Ley Emilia.
        explanation: La Ley Emilia asegura al menos un año de cárcel efectiva, también para quien delinque por primera vez.
      - variation: 3
        situation: true
        text: Un conductor ebrio provoca un siniestro con una persona fallecida. ¿Qué circunstancia convierte su delito en calificado?
        answer: Que estuviera trabajando en el transporte de carga
        wrong:
          - text: Que la víctima fuera una persona menor de edad
            note: La calificación depende de la situación de quien conduce, no de la edad de la víctima.
          - text: Que su tasa de alcohol superara los 2 g/l
            note: Sobre 0,8 g/l hay ebriedad; una tasa más alta no es lo que califica el delito.
        explanation: El delito es calificado si hay reincidencia, si se conduce con la licencia cancelada o con inhabilidad, o si se está trabajando en el transporte de pasajeros o carga.
  - id: c4-negativa-examen
    title: Negarse al examen de alcohol
    rule: Negarse sin justificación a un examen de alcohol se castiga con multa y suspensión y, si hubo un siniestro, puede sumar cárcel.
    source: p. 51; Ley de Tránsito, art. 195 bis
    page: ley-emilia
    doublePoint: true
    questions:
      - variation: 1
        situation: true
        text: Tras un choque que deja a una persona con lesiones gravísimas, un conductor se niega sin motivo a los exámenes de alcohol. Además de una multa y de quedarse sin licencia, ¿qué arriesga?
        answer: Cárcel, aunque no se pruebe que había bebido
        wrong:
          - text: Cárcel, solo si otra prueba demuestra que bebió
            note: La negativa se sanciona por sí misma, sin necesidad de probar el consumo.
          - text: Un tratamiento obligatorio, en lugar de cárcel
            note: Cuando hay un siniestro así, la negativa se castiga con cárcel.
        explanation: La ley castiga la negativa para que nadie pueda librarse ocultando su tasa de alcohol.
      - variation: 2
        situation: true
        text: Participas en un siniestro sin haber bebido nada, y la culpa parece del otro. Carabineros te pide soplar. ¿Pueden sancionarte si te niegas porque te parece innecesario?
        answer: Sí, solo por negarte
        wrong:
          - text: Sí, si resulta que la culpa fue tuya
            note: El deber de hacerte el examen no depende de quién causó el siniestro.
          - text: No, si no muestras signos de haber bebido
            note: Tu aspecto no reemplaza el examen ni justifica rechazarlo.
        explanation: Lo que se sanciona es rechazar el examen sin justificación, hayas bebido o no.
      - variation: 3
        text: Alguien rechaza sin justificación el examen de alcohol después de un siniestro. ¿De qué depende que su pena de cárcel llegue a ser efectiva?
        answer: De las consecuencias que tuvo el siniestro
        wrong:
          - text: De que haya testigos de que bebió
            note: No hace falta acreditar el consumo para castigar la negativa.
          - text: Del tipo de examen que rechazó
            note: Da lo mismo que sea la prueba respiratoria u otra prueba científica.
        explanation: Mientras más grave es el resultado del siniestro, más severo es el castigo por negarse.
