title: Normas de circulación
free: false
summary: |
  Las normas son el idioma común de la calle: gracias a ellas puedes prever lo que harán las demás personas.

  - Las indicaciones de **Carabineros** mandan sobre semáforos y señales.
  - Las señales **reglamentarias** obligan, las de **advertencia** avisan y las **informativas** orientan. La línea continua no se traspasa.
  - En un cruce sin semáforo ni señales, cede a quien viene por tu **derecha**. Quien vira o se incorpora no tiene preferencia.
  - **Espejo, señalización, maniobra.** Avisa un viraje al menos 30 m antes.
  - En carretera, guarda **tres segundos** con el vehículo de adelante.
  - Sin señal, la máxima para un auto es **50 km/h** en zona urbana. Fuera de ella es **100**, o **120** con dos o más pistas por sentido.
  - Adelanta por la izquierda, y nunca al acercarte a una curva o una cima.
  - Estaciona a la derecha, a no más de 30 cm de la cuneta.
  - En un cruce ferroviario, detente, mira y escucha: el tren siempre tiene la preferencia.
