import { useCallback, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useNavigate } from 'react-router-native'

import { filterProjects, PROJECT_FILTERS } from '#core/project-list/filter-projects.js'
import { spacing } from '#styles/spacing.js'
import { ChipRow } from '#views/components/common/chip-row.js'
import { EmptyState } from '#views/components/common/empty-state.js'
import { List } from '#views/components/common/list.js'
import { SearchField } from '#views/components/common/search-field.js'
import { ProjectActions } from './project-actions.js'
import { ProjectRow } from './project-row.js'

// A project that moves to the top must not leave the list scrolled past it.
const SCROLL_ANCHORING = { disabled: true }

export function ProjectList ({ projects }) {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const [query, setQuery] = useState('')
  const [filter, setFilter] = useState('all')
  const [menuProject, setMenuProject] = useState(null)
  const visibleProjects = useMemo(() => filterProjects(projects, { filter, query }), [projects, filter, query])
  const openProject = useCallback((project) => navigate(`/projects/${project.id}`), [navigate])

  function clearFilters () {
    setQuery('')
    setFilter('all')
  }

  return (
    <>
      <SearchField label={t('projectList.search')} value={query} onChangeText={setQuery} style={styles.search} />
      <ChipRow
        label={t('projectList.filterLabel')}
        options={PROJECT_FILTERS.map((value) => ({ value, label: t(`projectList.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      <List
        data={visibleProjects}
        keyExtractor={(project) => project.id}
        renderItem={({ item }) => <ProjectRow project={item} onOpen={openProject} onShowActions={setMenuProject} />}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps='handled'
        keyboardDismissMode='on-drag'
        ListEmptyComponent={(
          <EmptyState icon='magnify' title={t('projectList.noMatches')} actionLabel={t('projectList.showAll')} onAction={clearFilters} />
        )}
      />
      <ProjectActions menuProject={menuProject} onCloseMenu={() => setMenuProject(null)} />
    </>
  )
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginTop: spacing.md, marginBottom: spacing.xs }
})
