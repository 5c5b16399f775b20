<!-- Invented test data, in a layout that the gazette uses. -->
<div id="textoxslt">
<table><thead>
<tr><th colspan="2">Adjudicatario</th><th colspan="2">Puesto de cese</th><th colspan="3">Puesto adjudicado</th></tr>
<tr><th>Apellidos</th><th>Nombre</th><th>Puesto</th><th>Nivel</th><th>Puesto</th><th>Nivel</th><th>Localidad</th></tr>
</thead><tbody>
<tr><td>Ejemplo Dos</td><td>Berta</td><td>Canciller en el Consulado General en Pau (7000069)</td><td>24</td><td><p>Consulado General en Miami.</p><p>Canciller (7000061).</p></td><td>22</td><td>Miami.</td></tr>
</tbody></table>
</div>
