<!-- Invented test data, in a layout that the gazette uses. -->
<div id="textoxslt">
<table><thead>
<tr><th>N.º</th><th>Puesto de trabajo</th><th>Nivel</th><th>Ministerio de procedencia</th><th>Nivel</th><th>C. específico</th><th>Apellidos y nombre</th><th>Grupo</th></tr>
</thead><tbody>
<tr><td></td><td>EMBAJADAS</td><td></td><td></td><td></td><td></td><td></td><td></td></tr>
<tr><td></td><td>NORUEGA - OSLO</td><td></td><td></td><td></td><td></td><td></td><td></td></tr>
<tr><td>1</td><td>CANCILLER (7000071)</td><td>22</td><td>DEFENSA</td><td>26</td><td>12.000,00</td><td>EJEMPLO TRES, CARLA</td><td>A2</td></tr>
<tr><td></td><td>SUECIA - ESTOCOLMO</td><td></td><td></td><td></td><td></td><td></td><td></td></tr>
<tr><td>2</td><td>CANCILLER (7000072)</td><td>22</td><td>DEFENSA</td><td>26</td><td>12.000,00</td><td>EJEMPLO CUATRO, DORA</td><td>A2</td></tr>
</tbody></table>
</div>
