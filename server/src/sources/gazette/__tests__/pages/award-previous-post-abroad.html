<!-- Invented test data, in a layout that the gazette uses. -->
<div id="textoxslt">
<table><thead>
<tr><th colspan="3">Puesto adjudicado</th><th colspan="3">Puesto de procedencia</th><th colspan="3">Datos personales adjudicatario/a</th></tr>
<tr><th>N.º</th><th>Puesto de trabajo</th><th>Nivel</th><th>Ministerio, centro directivo, provincia</th><th>Nivel</th><th>C. específico</th><th>Apellidos y nombre</th><th>NRP</th><th>Grupo</th></tr>
</thead><tbody>
<tr><td>&nbsp;</td><td>EMBAJADA EN REPÚBLICA DE CUBA-LA HABANA</td><td>&nbsp;</td><td>&nbsp;</td><td>&nbsp;</td><td>&nbsp;</td><td>&nbsp;</td><td>&nbsp;</td><td>&nbsp;</td></tr>
<tr><td>1</td><td>CANCILLER (07000051).</td><td>22</td><td>EMBAJADA EN FRANCIA-PARÍS.</td><td>29</td><td>21.000,00 €</td><td>EJEMPLO DE LA MUESTRA, ANA.</td><td>1234567***</td><td>A1</td></tr>
<tr><td>4</td><td>VICECANCILLER (7000052).</td><td>20</td><td></td><td></td><td></td><td>PUESTO DESIERTO.</td><td></td><td></td></tr>
</tbody></table>
</div>
