id: t6-limites-de-velocidad
title: Límites de velocidad
pages:
  - key: sin-senal
    title: Los límites que nadie te avisa
    body: |
      Toda vía tiene una velocidad máxima, aunque no haya un letrero a la vista. Para conocerla, hazte dos preguntas: ¿estoy en zona urbana? Y si no, ¿cuántas pistas hay **en mi sentido**?

      | Dónde vas en tu auto | Máxima |
      | --- | --- |
      | Zona urbana | 50 km/h |
      | Fuera de ella, una pista por sentido | 100 km/h |
      | Fuera de ella, dos o más en tu sentido | 120 km/h |

      En la ciudad da lo mismo cuántas pistas haya: una avenida ancha tiene el mismo límite que una calle de barrio. Si alguien te dice que son 60 km/h, se quedó con la norma anterior a 2018.

      ### Los vehículos grandes tienen su propio tope

      Aunque la vía permita más:

      - **90 km/h** para camiones, transporte escolar y buses en general.
      - **100 km/h** para los buses interurbanos.

      Te sirve saberlo aunque no los manejes. El camión que va a 90 delante de ti no está estorbando: va a su máxima.
  - key: con-senal
    title: Cuando el límite cambia
    body: |
      La autoridad puede subir o bajar el límite de una vía, y lo hace con señales. **Donde hay una, manda la señal** y no la regla general. Un número dentro de un círculo rojo es la velocidad máxima, en km/h. Si debajo dice MÍNIMA, indica lo contrario: no circules más lento que eso.

      ### Zonas de Tránsito Calmado

      Son calles o barrios urbanos preparados para andar despacio. Su máxima es menor que la general y puede ser de **40, 30 o 20 km/h**. La señal te dice cuál, y rige mientras sigas dentro de la zona, a toda hora.

      ![Señal blanca con la palabra ZONA sobre un círculo rojo con el número 30](sign-RR-1a)

      ### Colegios

      Frente a un colegio, **a las horas de entrada y de salida de clases**, la máxima baja a **30 km/h**. No hace falta una señal con el número ni que veas escolares cruzando. El resto del día vuelve el límite normal de la calle, aunque siempre debes reducir si hay niñas o niños cerca.

      ![Rombo amarillo con dos escolares caminando](sign-PO-9)

      Esta señal te advierte que llegas a una zona de escuela.
concepts:
  - id: c6-limite-urbano
    title: Límite en zona urbana
    rule: Dentro de una zona urbana, la máxima es de 50 km/h mientras una señal no fije otra.
    source: p. 96
    page: sin-senal
    doublePoint: true
    questions:
      - variation: 1
        situation: true
        text: Arriendas un auto en el centro de Osorno y recorres varias cuadras sin encontrar letreros de velocidad. ¿Hasta cuánto te deja andar la ley?
        answer: 50 km/h
        wrong:
          - text: 60 km/h
            note: Así era hasta 2018, cuando el límite urbano se rebajó.
          - text: 40 km/h
            note: Para que rija ese límite tiene que haber una señal.
        explanation: La falta de letreros no deja la calle sin límite. En toda zona urbana se aplica el general, de 50 km/h.
      - variation: 2
        situation: true
        text: Sales de una calle de barrio a una avenida urbana con tres pistas por sentido. Ninguna de las dos tiene señales de velocidad. ¿Qué pasa con tu límite?
        answer: Sigue siendo el mismo
        wrong:
          - text: Sube en 10 km/h
            note: Las avenidas no tienen un límite propio. Para subirlo hace falta una señal.
          - text: Sube en 20 km/h
            note: Tener más pistas sube el límite fuera de la ciudad, no dentro.
        explanation: En zona urbana la cantidad de pistas no cuenta. Calle y avenida comparten los 50 km/h.
      - variation: 3
        text: Tu tío maneja a 55 km/h por una calle de Iquique sin señales de velocidad, y asegura que va dentro de la ley. ¿Es así?
        answer: No, excede el límite en 5 km/h
        wrong:
          - text: Sí, le quedan 5 km/h de margen
            note: Esa cuenta usa el antiguo límite urbano de 60 km/h.
          - text: No, excede el límite en 15 km/h
            note: Eso supone una máxima de 40 km/h, que tendría que estar señalizada.
        explanation: Mucha gente aprendió a manejar con el límite de 60 km/h, pero desde 2018 la máxima urbana es 50.
  - id: c6-limite-no-urbano
    title: Límites fuera de la ciudad
    rule: Fuera de la zona urbana, un auto puede ir a 100 km/h si hay una pista por sentido, y a 120 km/h si hay dos o más en su sentido.
    source: p. 96
    page: sin-senal
    doublePoint: true
    questions:
      - variation: 1
        situation: true
        text: Conduces tu auto por este camino rural, que no tiene señales de velocidad. ¿Cuál es tu máxima?
        picture: c6-camino-de-dos-pistas
        alt: Camino rural visto desde arriba. Tu auto va por una pista y por la otra viene un auto en sentido contrario
        answer: 100 km/h
        wrong:
          - text: 120 km/h
            note: El camino tiene dos pistas en total, pero una sola en tu sentido.
          - text: 90 km/h
            note: Ese es el tope de los camiones y del transporte escolar.
          - text: 80 km/h
            note: No es uno de los límites generales, así que tendría que estar señalizado.
        explanation: Con una pista por sentido, los vehículos livianos tienen una máxima de 100 km/h.
      - variation: 2
        text: Fuera de la ciudad y sin señales de velocidad, ¿qué debe tener una vía para que un auto pueda ir a 120 km/h?
        answer: Al menos dos pistas en el mismo sentido
        wrong:
          - text: Al menos tres pistas en el mismo sentido
            note: Bastan dos. Las tres pistas son el requisito para sobrepasar por la derecha en la ciudad.
          - text: Una concesión con cobro de peaje
            note: El límite depende de las pistas, se pague o no por usar la vía.
        explanation: Con dos o más pistas en tu sentido puedes pasar a otros sin ocupar el lado contrario, y el límite sube de 100 a 120 km/h.
      - variation: 3
        situation: true
        text: Vas en auto a la máxima permitida por una ruta rural de dos pistas por sentido, que pasa a tener una por sentido. No hay señales de velocidad. ¿Cuánto debes bajar?
        answer: 20 km/h
        wrong:
          - text: 30 km/h
            note: Quedarías en 90 km/h, que es el tope de un camión y no el de tu auto.
          - text: 40 km/h
            note: Quedarías en 80 km/h, menos de lo que la ley te pide.
        explanation: Al perder la segunda pista, tu límite cae de 120 a 100 km/h aunque ningún letrero lo anuncie.
  - id: c6-limite-por-vehiculo
    title: Límites de buses y camiones
    rule: Camiones, buses y transporte escolar no pueden superar los 90 km/h; los buses interurbanos, los 100 km/h.
    source: p. 96
    page: sin-senal
    doublePoint: true
    questions:
      - variation: 1
        situation: true
        text: Viajas de Santiago a Temuco en un bus interurbano, por un tramo donde los autos pueden ir a 120 km/h. ¿Cuál es la máxima del bus?
        answer: 100 km/h
        wrong:
          - text: 120 km/h
            note: Ese límite es para los vehículos livianos.
          - text: 110 km/h
            note: Ningún tipo de vehículo tiene un tope general de 110 km/h.
        explanation: El bus interurbano tiene un tope propio de 100 km/h, que se mantiene aunque la vía permita más a los autos.
      - variation: 2
        situation: true
        text: En un camino rural de una pista por sentido sigues a un furgón de transporte escolar que va a 90 km/h. ¿Cómo va respecto de su límite?
        answer: Justo en su máxima
        wrong:
          - text: 10 km/h por debajo
            note: Los 100 km/h valen para tu auto, no para el transporte escolar.
          - text: 20 km/h por encima
            note: Su tope en carretera no es de 70 km/h, sino de 90.
        explanation: El transporte escolar comparte con los camiones el tope de 90 km/h. No puede ir más rápido, aunque tú sí.
      - variation: 3
        text: Un camión, un bus interurbano y un auto van a 98 km/h por una ruta rural de dos pistas por sentido, sin señales de velocidad. ¿Quién comete una infracción?
        answer: Solo el camión
        wrong:
          - text: El camión y el bus
            note: Por ser interurbano, ese bus puede llegar a 100 km/h.
          - text: Solo el bus
            note: El bus interurbano va dentro de sus 100 km/h. El tope más bajo es el del camión.
          - text: Ninguno de los tres
            note: Los 120 km/h de esa ruta no se aplican al camión.
        explanation: Cada uno tiene su máxima en esa vía. Son 90 km/h para el camión, 100 para el bus interurbano y 120 para el auto.
  - id: c6-limite-senalizado
    title: Límites señalizados
    rule: Una señal de velocidad manda sobre la regla general, y puede bajar la máxima, subirla o fijar una mínima.
    source: pp. 96, 151
    page: con-senal
    doublePoint: true
    questions:
      - variation: 1
        situation: true
        text: Vas a 95 km/h por un camino rural, sin casas a la vista, y aparece esta señal. ¿Qué significa para ti?
        picture: sign-RR-1
        alt: Señal redonda de borde rojo con el número 50
        answer: Que esa cifra es mi nueva máxima
        wrong:
          - text: Que esa es la velocidad prudente sugerida
            note: El círculo rojo es de las señales reglamentarias, que obligan.
          - text: Que esa cifra regirá al llegar a un pueblo
            note: La señal rige desde donde está, sea o no zona urbana.
        explanation: La autoridad puede fijar en cualquier tramo un límite distinto del general. Desde la señal, los 100 km/h del camino dejan de valer.
      - variation: 2
        situation: true
        text: Dentro de Santiago tomas una vía con señales de velocidad máxima de 80 km/h. El tránsito fluye y hay buen tiempo. ¿Puedes ir a 75 km/h?
        answer: Sí, porque la señal reemplaza al límite urbano
        wrong:
          - text: No, porque entre dos límites vale el menor
            note: No hay dos límites. Donde existe una señal, el general no se aplica.
          - text: No, porque esa cifra es solo para sobrepasar
            note: El límite señalizado vale para circular, no para una maniobra en particular.
        explanation: Los 50 km/h son la regla para las vías urbanas sin señal. La autoridad puede subirlos donde la vía lo permite.
      - variation: 3
        situation: true
        text: El tránsito está despejado y pasas junto a esta señal. ¿Cuál de estas conductas la desobedece?
        picture: sign-RR-2
        alt: Señal blanca con el número 40 dentro de un círculo rojo y la palabra MÍNIMA debajo
        answer: Circular a 30 km/h
        wrong:
          - text: Circular a 48 km/h
            note: Sería un exceso si 40 fuera la máxima, pero la leyenda dice otra cosa.
          - text: Seguir a otro a 30 m
            note: El número indica kilómetros por hora, no metros de distancia.
        explanation: La señal fija una velocidad mínima de 40 km/h. En esa vía, ir más lento sin motivo entorpece a los demás.
  - id: c6-transito-calmado
    title: Zona de Tránsito Calmado
    rule: En una Zona de Tránsito Calmado rige la máxima que indiquen sus señales, que puede ser de 40, 30 o 20 km/h.
    source: pp. 97, 165
    page: con-senal
    doublePoint: true
    questions:
      - variation: 1
        situation: true
        text: Al entrar a un barrio de Ñuñoa ves esta señal. ¿Hasta dónde o cuándo debes respetar ese límite?
        picture: sign-RR-1a
        alt: Señal blanca con la palabra ZONA sobre un círculo rojo con el número 30
        answer: En todas las calles del sector, a toda hora
        wrong:
          - text: Hasta la próxima esquina, a toda hora
            note: La palabra ZONA extiende el límite a un área completa.
          - text: En todas las calles del sector, en horario escolar
            note: El horario cuenta frente a los colegios. Esta zona no depende de él.
        explanation: Marca una Zona de Tránsito Calmado. Su límite te acompaña mientras sigas dentro, aunque dobles por otra calle.
      - variation: 2
        text: ¿Qué velocidades máximas puede tener una Zona de Tránsito Calmado?
        answer: 20, 30 o 40 km/h, según su señal
        wrong:
          - text: 30, 40 o 50 km/h, según su señal
            note: Los 50 km/h son el límite urbano general, y estas zonas van por debajo de él.
          - text: Siempre 30 km/h
            note: La Zona 30 es la más conocida, pero también las hay de 20 y de 40.
        explanation: Son sectores urbanos con un límite menor que el general. Como hay tres valores posibles, tienes que leer la señal.
      - variation: 3
        situation: true
        text: Con la calle despejada, cruzas a 36 km/h una Zona de Tránsito Calmado cuyas señales marcan 40. ¿Respetas el límite de esa zona?
        answer: Sí, en cada zona vale la cifra señalizada
        wrong:
          - text: No, en esas zonas el tope es 30 km/h
            note: La Zona 30 es la más conocida, pero también las hay de 40 y de 20.
          - text: No, esa cifra vale solo de noche
            note: El límite de estas zonas no cambia con la hora.
        explanation: No todas estas zonas son de 30 km/h. También las hay de 40 y de 20, y son sus señales las que lo dicen.
  - id: c6-velocidad-colegio
    title: Velocidad frente a un colegio
    rule: Frente a un colegio, en las horas de entrada y salida de clases, la máxima es de 30 km/h.
    source: p. 97
    page: con-senal
    doublePoint: true
    questions:
      - variation: 1
        situation: true
        text: Un martes de abril, poco antes de las 8:00, ves esta señal y mucha gente entrando al recinto que anuncia. ¿Cuál es tu máxima al pasar por ahí?
        picture: sign-PO-9
        alt: Rombo amarillo con dos figuras que caminan con bolsones
        answer: 30 km/h
        wrong:
          - text: 40 km/h
            note: Es menos que el límite urbano, pero no basta frente a un colegio.
          - text: 50 km/h
            note: El límite urbano general no vale ahí a la hora de entrada.
        explanation: La señal anuncia una escuela, y es la hora de entrada a clases. Rigen 30 km/h aunque el número no esté escrito.
      - variation: 2
        text: Frente a un colegio sin señales de velocidad, ¿cuándo rige el límite especial, más bajo que el urbano?
        answer: A la entrada y a la salida de clases
        wrong:
          - text: Durante toda la jornada de clases
            note: Mientras los estudiantes están adentro, vale el límite normal de la calle.
          - text: Mientras se vean escolares cruzando la calle
            note: Depende del horario. Cuando ves a un niño cruzar, ya es tarde para reducir.
        explanation: En esos dos momentos se juntan niñas, niños y vehículos en la puerta, y cualquiera puede aparecer de improviso.
      - variation: 3
        situation: true
        text: Vas a 50 km/h y llegas a un liceo justo a la salida de clases. Nadie va a cruzar, así que bajas a 27 km/h y pasas con atención. ¿Fue suficiente?
        answer: Sí, quedé bajo la máxima de esa hora
        wrong:
          - text: No, a esa hora la máxima es 20 km/h
            note: La que rige ahí es de 30; para bajarla tendría que haber una señal.
          - text: No, a esa hora se va a paso de peatón
            note: No se exige tanto. Te detienes si alguien va a cruzar.
        explanation: A la salida de clases la máxima es 30 km/h, una velocidad que permite parar en pocos metros si alguien se cruza.
