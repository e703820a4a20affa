id: t9-ambiente
title: Tránsito y medio ambiente
pages:
  - key: contaminantes
    title: Lo que sale por el escape
    body: |
      Los siniestros no son el único costo del tránsito. Cada motor a combustión lanza al aire sustancias que dañan la salud y el ambiente, y cada una lo hace a su manera.

      | Sustancia | Daño principal |
      | --- | --- |
      | Monóxido (u óxido) de carbono | Corazón y circulación |
      | Dióxido de carbono | Efecto invernadero |
      | Hidrocarburos | Algunos causan cáncer; dañan bosques y cultivos |
      | Óxidos nítricos | Irritan las vías respiratorias; acidifican el ambiente |
      | Dióxido de azufre | Irrita las mucosas; acidifica el ambiente |
      | Plomo | Sistema nervioso central |

      Los dos primeros se confunden por el nombre. El **dióxido** de carbono calienta el planeta. El **monóxido** te intoxica a ti, y sus primeras señales son el **dolor de cabeza y los vómitos**.

      > Si notas esos síntomas cerca de un motor encendido, sal al aire libre.
  - key: emitir-menos
    title: Cómo contaminar menos
    body: |
      El mismo auto contamina mucho o poco según quién lo maneje, y lo que más influye cambia con el lugar:

      - **En carretera** pesa la **velocidad**. Ir muy rápido dispara el consumo y las emisiones, aunque lleves un ritmo parejo.
      - **A baja velocidad**, como en la ciudad, pesan los **cambios bruscos**: acelerar con fuerza para frenar en la esquina siguiente.
      - **Con el auto detenido**, el motor en **ralentí** sigue emitiendo gases sin llevarte a ninguna parte.

      Para emitir menos:

      1. Acelera con suavidad y modera tu velocidad.
      2. Aprovecha el impulso: deja rodar el auto y no frenes sin necesidad.
      3. Apaga el motor cuando te estaciones a esperar.
      4. Mantén el motor bien ajustado.
      5. No lleves peso de más.
      6. Evita las vías congestionadas.

      Y si vas a cambiar de auto, considera uno híbrido o eléctrico.
  - key: humo
    title: Qué dice el color del humo
    body: |
      Un motor sano casi no echa humo visible. Cuando aparece, su color te dice qué se está quemando mal, o qué se está quemando sin que corresponda.

      | Humo | Qué indica |
      | --- | --- |
      | **Negro** | Mala combustión |
      | **Azul** | El motor consume aceite |
      | **Blanco**, con el motor caliente | Entra refrigerante al motor |

      El humo **negro** puede venir de un filtro de aire en mal estado, de un exceso de combustible o de inyectores o válvulas dañados.

      El **azul** delata un consumo anormal de aceite, que tiende a empeorar con el tiempo.

      Con el **blanco**, fíjate en la temperatura. Con el motor **frío**, un vapor blanco suele ser simple **condensación**, y desaparece a los pocos minutos. Si sigue saliendo cuando el motor ya alcanzó su temperatura de trabajo, hay una fuga de líquido refrigerante hacia su interior.
  - key: electricos
    title: Si conduces un auto eléctrico
    body: |
      Un auto eléctrico sigue las mismas normas del tránsito que cualquier otro, pero pide algunos hábitos propios.

      - **Lleva la etiqueta.** Debe decir «Vehículo Eléctrico» o «Vehículo Híbrido», con su ícono. En un siniestro, les advierte del alto voltaje a quienes llegan a ayudar.
      - **Planifica la carga.** Antes de cada viaje revisa la **autonomía**, es decir, cuántos kilómetros te da la batería, y decide dónde vas a cargar.
      - **Porta siempre el cable de viaje**, también en trayectos cortos. La excepción son los híbridos **sin recarga exterior**, que no se enchufan. Un híbrido enchufable sí debe llevarlo.
      - **Cuida el cable mientras cargas.** Déjalo donde ningún vehículo pueda pisarlo y dañarlo.
      - **No lo remolques como a cualquier auto.** Si necesitas una grúa, sigue el **procedimiento propio de tu modelo**. Puedes consultarlo en el sitio de electromovilidad de la SEC, la Superintendencia de Electricidad y Combustibles.
concepts:
  - id: c9-contaminantes
    title: Los gases de escape
    rule: Los gases de escape dañan la salud y el ambiente; el monóxido de carbono intoxica y el dióxido de carbono aumenta el efecto invernadero.
    source: p. 147
    page: contaminantes
    questions:
      - variation: 1
        situation: true
        text: Esperas en un subterráneo mal ventilado, entre autos con el motor andando. ¿Qué síntomas serían la primera señal de intoxicación por monóxido de carbono?
        answer: Dolor de cabeza y vómitos
        wrong:
          - text: Tos y ardor de garganta
            note: La irritación la causan los óxidos nítricos y el dióxido de azufre.
          - text: Estornudos y ojos llorosos
            note: El monóxido no irrita las mucosas, y por eso cuesta notarlo.
        explanation: El monóxido de carbono actúa sobre el corazón y la circulación. Ante esos síntomas, sal de inmediato al aire libre.
      - variation: 2
        text: ¿Cuál de estos gases del escape destaca por su aporte al efecto invernadero?
        answer: El dióxido de carbono
        wrong:
          - text: El monóxido de carbono
            note: Su daño principal es a la salud, porque afecta el corazón y la circulación.
          - text: El dióxido de azufre
            note: Irrita las mucosas y contribuye a la acidificación.
        explanation: Todo combustible que quemas produce dióxido de carbono, así que gastar menos es la forma de emitir menos.
      - variation: 3
        situation: true
        text: Tras un rato detrás de un camión viejo, te arden la nariz y la garganta. ¿Qué contaminantes del escape producen esa irritación?
        answer: Los óxidos nítricos y el dióxido de azufre
        wrong:
          - text: El monóxido y el dióxido de carbono
            note: El primero afecta el corazón y el segundo, el clima.
          - text: El plomo y el monóxido de carbono
            note: Son tóxicos, pero dañan el sistema nervioso y la circulación.
        explanation: Ambos irritan las mucosas, y además contribuyen a acidificar el ambiente.
  - id: c9-manejo-y-emisiones
    title: Tu manejo y las emisiones
    rule: Las emisiones suben con la velocidad alta, con los cambios bruscos de ritmo y con el motor en ralentí.
    source: pp. 147-148
    page: emitir-menos
    questions:
      - variation: 1
        situation: true
        text: Circulas por el centro de Temuco sin pasar de 40 km/h. A esa velocidad, ¿qué aspecto de tu manejo influye más en cuánto contaminas?
        answer: Qué tan bruscos son tus cambios de ritmo
        wrong:
          - text: Qué velocidad máxima alcanzas por cuadra
            note: La velocidad pesa sobre todo cuando es alta, como en carretera.
          - text: Qué tan abiertas llevas las ventanas
            note: A baja velocidad, la resistencia del aire influye muy poco.
        explanation: Cuando se va despacio, las emisiones dependen sobre todo de las aceleraciones enérgicas y las frenadas innecesarias.
      - variation: 2
        situation: true
        text: Un amigo dice que en autopista contamina lo mismo a 120 que a 100 km/h, siempre que mantenga un ritmo parejo. En un mismo trayecto, ¿qué ocurre a 120?
        answer: Emite más, porque consume más
        wrong:
          - text: Emite menos, porque llega antes
            note: El ahorro de tiempo no compensa el mayor consumo por kilómetro.
          - text: Emite igual, porque va en el mismo cambio
            note: En el mismo cambio, el motor trabaja más para sostener una velocidad mayor.
        explanation: Las velocidades altas aumentan por sí mismas el consumo de combustible y los gases emitidos.
      - variation: 3
        situation: true
        text: A una cuadra ves que el semáforo acaba de ponerse en rojo. ¿Qué forma de llegar contamina menos?
        answer: Soltar el acelerador y dejar rodar el auto
        wrong:
          - text: Mantener un ritmo parejo y frenar al final
            note: Sigues quemando combustible para una velocidad que luego botas en los frenos.
          - text: Frenar ahora y avanzar despacio en primera
            note: Pierdes el impulso que traías y necesitas el motor para terminar de llegar.
        explanation: El impulso del auto ya está pagado. Aprovecharlo evita acelerar y frenar sin necesidad.
  - id: c9-color-humo
    title: El color del humo
    rule: El humo negro indica mala combustión; el azul, consumo de aceite, y el blanco con el motor caliente, una fuga de refrigerante.
    source: p. 147
    page: humo
    questions:
      - variation: 1
        situation: true
        text: Con el motor ya caliente, tu auto echa este humo por el escape. ¿Qué indica?
        picture: c9-humo
        alt: Un auto que echa una nube de humo azul por el tubo de escape
        answer: Que el motor quema aceite
        wrong:
          - text: Que entra refrigerante al motor
            note: Esa fuga produce humo blanco.
          - text: Que se inyecta demasiado combustible
            note: El exceso de combustible produce humo negro.
        explanation: El humo azul delata un consumo anormal de aceite. Conviene revisarlo pronto, porque tiende a empeorar.
      - variation: 2
        situation: true
        text: Una mañana helada en Coyhaique, tu auto echa humo blanco al partir. Media hora después, con el motor caliente, sigue saliendo igual de espeso. ¿Cuál es la causa más probable?
        answer: Una fuga de líquido refrigerante
        wrong:
          - text: La condensación, por el frío
            note: La condensación explica el vapor de los primeros minutos, con el motor frío.
          - text: Un consumo anormal de aceite
            note: El aceite quemado produce humo azul.
        explanation: El vapor blanco en frío suele ser agua condensada. Si el humo continúa a la temperatura de trabajo, está entrando refrigerante al motor.
      - variation: 3
        text: ¿De qué color es el humo típico de un motor que tiene tapado el filtro de aire?
        answer: Negro
        wrong:
          - text: Azul
            note: El azul aparece cuando el motor quema aceite.
          - text: Blanco
            note: El blanco es condensación o, con el motor caliente, refrigerante.
        explanation: Si entra poco aire, el combustible no se quema bien, y una mala combustión da humo negro.
  - id: c9-auto-electrico
    title: Uso de un vehículo eléctrico
    rule: En un vehículo eléctrico, planifica la carga, porta el cable de viaje, protégelo al cargar y remólcalo según el procedimiento de su modelo.
    source: p. 148
    page: electricos
    questions:
      - variation: 1
        text: ¿En cuál de estos vehículos no hace falta portar el cable de viaje?
        answer: En un híbrido sin recarga exterior
        wrong:
          - text: En un híbrido enchufable con el estanque lleno
            note: Si se puede enchufar, debe llevar su cable, tenga o no bencina.
          - text: En un eléctrico de uso urbano
            note: El cable se lleva siempre, también en trayectos cortos.
        explanation: El cable acompaña a todo vehículo que se enchufa. Quedan fuera los híbridos que cargan su batería por sí mismos.
      - variation: 2
        situation: true
        text: Tu auto eléctrico se quedó sin batería en la ruta y viene una grúa. ¿Dónde puedes consultar cómo se remolca ese modelo?
        answer: En el sitio web de la SEC
        wrong:
          - text: En la etiqueta de la luneta
            note: La etiqueta avisa que el auto es eléctrico, pero no trae instrucciones.
          - text: En su certificado de homologación
            note: Ese documento acredita que cumple las normas de emisiones y de seguridad.
        explanation: Cada vehículo eléctrico tiene su propio procedimiento de remolque. La Superintendencia de Electricidad y Combustibles los reúne en su sitio de electromovilidad.
      - variation: 3
        situation: true
        text: Compras un auto híbrido usado que no se enchufa. Le cambiaron la luneta y quedó sin su etiqueta verde. ¿Necesita una nueva?
        answer: Sí, porque alerta a quienes ayuden en un choque
        wrong:
          - text: No, porque es para los autos que se enchufan
            note: Esa excepción vale para el cable de viaje; la etiqueta la llevan todos los híbridos.
          - text: Sí, porque acredita sus bajas emisiones
            note: La etiqueta identifica el tipo de vehículo y no sustituye ningún certificado.
        explanation: Eléctricos e híbridos deben ir identificados. En un siniestro, quienes ayudan sabrán así que no deben manipularlos.
